import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import type { ImageTicketReader } from '@/services/imageTicketReader';
import { locatePage } from './locatePage';
import { createPageReader, type PagePlatform } from './pageReader';
import type { PageLink } from './pageSession';

export interface HostedReader {
  reader: ImageTicketReader;
  /** Rendered once beside the app. It holds the page while images are read, and else nothing. */
  Host: ComponentType;
}

export interface FrameProps {
  link: PageLink;
}

interface HostState {
  link: PageLink | null;
  /** Keys the frame, so that a new page never inherits a hung one's view. */
  generation: number;
}

export function createHostedReader(
  Frame: ComponentType<FrameProps>,
  openImage: PagePlatform['openImage'],
): HostedReader {
  const state = createStore<HostState>(() => ({ link: null, generation: 0 }));
  const showPage = (link: PageLink | null): void =>
    state.setState(({ generation }) => ({ link, generation: generation + 1 }));

  function Host(): ReactElement | null {
    const { link, generation } = useStore(state);
    return link && <Frame key={generation} link={link} />;
  }

  return { reader: createPageReader({ openImage, locatePage, showPage }), Host };
}
