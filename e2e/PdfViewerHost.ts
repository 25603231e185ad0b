import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Locator, Page} from '@playwright/test';
import type {
  ViewerCommand,
  ViewerEvent,
} from '../src/native/pdf/viewerMessages';

// The preview's build writes this file with the script that Gradle and Xcode run.
const VIEWER_URL = pathToFileURL(
  resolve('out/preview-assets/pdf-viewer/index.html'),
).href;
const CHUNK_BYTES = 1000;

/** Drives the viewer page as Android's WebView does: offline, from a file:// URL. */
export class PdfViewerHost {
  readonly events: ViewerEvent[] = [];

  constructor(private readonly page: Page) {}

  async openDocument(bytes: Uint8Array): Promise<void> {
    await this.page.context().setOffline(true);
    await this.page.exposeFunction('postToHost', (message: string) =>
      this.events.push(JSON.parse(message)),
    );
    await this.page.addInitScript(
      'window.ReactNativeWebView = {postMessage: postToHost}',
    );
    await this.page.goto(VIEWER_URL);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = Buffer.from(bytes.subarray(offset, offset + CHUNK_BYTES));
      await this.sendCommand({
        type: 'appendChunk',
        base64: chunk.toString('base64'),
      });
    }
    await this.sendCommand({type: 'openDocument'});
  }

  async sendCommand(command: ViewerCommand): Promise<void> {
    await this.page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(command),
    );
  }

  async performPinch(
    startDistance: number,
    endDistance: number,
  ): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const listTouchPoints = (distance: number) => [
      {id: 0, x: 195, y: 400 - distance / 2},
      {id: 1, x: 195, y: 400 + distance / 2},
    ];
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: listTouchPoints(startDistance),
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listTouchPoints(endDistance),
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  getCanvas(pageNumber: number): Locator {
    return this.page.locator(`.page:nth-child(${pageNumber}) canvas`);
  }

  countDarkPixels(pageNumber: number): Promise<number> {
    return this.getCanvas(pageNumber).evaluate((canvas: HTMLCanvasElement) => {
      const image = canvas
        .getContext('2d')
        ?.getImageData(0, 0, canvas.width, canvas.height);
      return (
        image?.data.filter((value, index) => index % 4 === 0 && value < 128)
          .length ?? 0
      );
    });
  }
}
