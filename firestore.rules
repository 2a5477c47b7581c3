rules_version = '2';

// The functions write with the Admin SDK, which these rules do not bind. Whatever is not
// named here (audio in transit, work steps, the ledger, the daily pools) is closed to every app.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Plan, role and usage are written only by the server.
    match /users/{uid} {
      allow get: if isOwner(uid);

      // Deleting a job cancels it, or discards a result that the phone has saved.
      match /jobs/{jobId} {
        allow read, delete: if isOwner(uid);
      }
    }

    match /service/notice {
      allow get: if request.auth != null;
    }
  }
}
