import { File } from 'expo-file-system';
import { createHostedReader, type HostedReader } from './host/hostedReader';
import { WebViewFrame } from './host/WebViewFrame';

export const createPhoneTicketReader = (): HostedReader =>
  createHostedReader(WebViewFrame, async (uri) => new File(uri));
