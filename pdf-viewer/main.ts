import {toByteArray} from 'base64-js';
import type {
  ViewerCommand,
  ViewerEvent,
} from '../src/native/pdf/viewerMessages';
import {loadPages} from './loadPages';
import {showPages} from './showPages';
import {createZoomController} from './createZoomController';

declare const ReactNativeWebView: {postMessage: (message: string) => void};

const sendEvent = (event: ViewerEvent): void =>
  ReactNativeWebView.postMessage(JSON.stringify(event));

const reportFailure = (cause: unknown): void => {
  const isLocked = cause instanceof Error && cause.name === 'PasswordException';
  sendEvent({type: 'failed', error: isLocked ? 'locked' : 'damaged'});
};

const appendElement = (parent: HTMLElement, id: string): HTMLElement =>
  parent.appendChild(Object.assign(document.createElement('div'), {id}));

const scrollContainer = appendElement(document.body, 'scroll-container');
const pageList = appendElement(scrollContainer, 'page-list');
const zoomController = createZoomController(scrollContainer, pageList, zoom =>
  sendEvent({type: 'zoomChanged', zoom}),
);
const chunks: BlobPart[] = [];

const openDocument = async (): Promise<void> => {
  const pages = await loadPages(await new Blob(chunks.splice(0)).arrayBuffer());
  showPages(pages, scrollContainer, pageList, reportFailure);
  sendEvent({type: 'loaded', pageCount: pages.length});
};

const handleMessage = ({data}: MessageEvent<string>): void => {
  const command: ViewerCommand = JSON.parse(data);
  switch (command.type) {
    case 'appendChunk':
      chunks.push(new Uint8Array(toByteArray(command.base64)));
      break;
    case 'openDocument':
      openDocument().catch(reportFailure);
      break;
    case 'setZoom':
      zoomController.setZoom(command.zoom);
  }
};

// Messages are dispatched on window on iOS and on document on Android; capturing receives both.
window.addEventListener('message', handleMessage, {capture: true});
