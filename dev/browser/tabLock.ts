/** A reload also waits a moment for the lock, and needs no explanation. */
const EXPLAIN_AFTER_MS = 1500;

/** Resolves once this is the only tab with the library open: a second would break the database's file lock. */
export function holdTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent = 'Sundayleaf is open in another tab. Close that tab and this one will carry on.';
  notice.style.cssText = 'position: fixed; inset: 40% 24px auto; text-align: center; font: 18px sans-serif';
  const timer = setTimeout(() => document.body.append(notice), EXPLAIN_AFTER_MS);

  return new Promise((resolve) => {
    void navigator.locks.request('sundayleaf-library', () => {
      clearTimeout(timer);
      notice.remove();
      resolve();
      return new Promise(() => {});
    });
  });
}
