import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { App } from '@/app/App';
import { copyFolder } from '@/device/copyFolder';
import { files } from '@/device/files';
import { photos } from '@/device/photos';
import { toaster } from '@/device/toaster';
import { createPhoneTicketReader } from '@/modules/ticket-reader';
import type { Services } from '@/services';

const { reader, Host } = createPhoneTicketReader();

const services: Services = {
  storage: AsyncStorage,
  toaster,
  files,
  copyFolder,
  photos,
  ticketReader: reader,
};

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(Host)),
);
