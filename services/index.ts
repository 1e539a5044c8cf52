import type { CopyFolder, FileExchange } from './files';
import type { ImageTicketReader } from './imageTicketReader';
import type { PhotoPicker } from './photos';
import type { KeyValueStorage } from './storage';
import type { SubscriptionService } from './subscription';
import type { Toaster } from './toast';

/** Whatever differs between a phone and the preview. An entry hands these to the app. */
export interface Services {
  storage: KeyValueStorage;
  toaster: Toaster;
  files: FileExchange;
  copyFolder: CopyFolder;
  photos: PhotoPicker;
  ticketReader: ImageTicketReader;
  /** Without one, the paid plan is not on sale. */
  subscription?: SubscriptionService;
}
