import { z } from 'zod';
import { writeSampleBackup } from '../sample/sampleBackup';

const FILE = 'generated/sample.zip';

const olderNotes = z.coerce.number().int().nonnegative().default(50).parse(process.argv[2]);

void writeSampleBackup(FILE, olderNotes).then(() =>
  console.log(`Wrote ${FILE}. Restore it in Settings, under Backup.`),
);
