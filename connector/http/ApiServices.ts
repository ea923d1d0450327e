import type { UploadStore } from '../attachments/UploadStore';
import type { Journal } from '../changes/Journal';
import type { FormCatalog } from '../records/FormCatalog';
import type { PageWatcher } from '../records/PageWatcher';
import type { RecordReader } from '../records/RecordReader';
import type { ServerDependencies } from './ServerDependencies';

/** The objects that the routes of one server share. */
export interface ApiServices {
  dependencies: ServerDependencies;
  catalog: FormCatalog;
  reader: RecordReader;
  watcher: PageWatcher;
  uploads: UploadStore;
  journal: Journal;
}
