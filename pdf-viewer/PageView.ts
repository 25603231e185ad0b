import {
  RenderingCancelledException,
  type PDFPageProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Half of the area above which iOS leaves a canvas blank. */
const MAX_CANVAS_PIXELS = 2 ** 23;

/** One page's element, which keeps the page's size while it holds no canvas. */
export class PageView {
  readonly element = document.createElement('div');
  private renderTask: RenderTask | null = null;
  private renderedScale: number | null = null;

  constructor(private readonly page: PDFPageProxy) {
    const {width, height} = page.getViewport({scale: 1});
    this.element.className = 'page';
    this.element.style.aspectRatio = `${width} / ${height}`;
  }

  /** The previous canvas stays visible until the new one is complete. */
  async renderCanvas(): Promise<void> {
    const scale = this.calculateScale();
    if (scale === this.renderedScale) {
      return;
    }
    this.renderedScale = scale;
    const viewport = this.page.getViewport({scale});
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(viewport.width);
    canvas.height = Math.round(viewport.height);
    this.renderTask?.cancel();
    this.renderTask = this.page.render({canvas, viewport});
    try {
      await this.renderTask.promise;
      this.removeCanvas();
      this.element.append(canvas);
    } catch (error) {
      if (!(error instanceof RenderingCancelledException)) {
        throw error;
      }
    }
  }

  releaseMemory(): void {
    this.renderTask?.cancel();
    this.renderTask = null;
    this.renderedScale = null;
    this.removeCanvas();
    this.page.cleanup();
  }

  private calculateScale(): number {
    const {width, height} = this.page.getViewport({scale: 1});
    return Math.min(
      (this.element.clientWidth * window.devicePixelRatio) / width,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
  }

  private removeCanvas(): void {
    const canvas = this.element.querySelector('canvas');
    if (canvas) {
      // iOS counts a detached canvas against its memory limit until the canvas is resized.
      canvas.width = 0;
      canvas.remove();
    }
  }
}
