import {debounce} from 'es-toolkit';
import type {PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {PageView} from './PageView';

const RESIZE_DEBOUNCE_MS = 150;

/** Lays out every page, and renders those within half a screen of the visible area. */
export const showPages = (
  pages: PDFPageProxy[],
  scrollContainer: HTMLElement,
  pageList: HTMLElement,
  onError: (error: unknown) => void,
): void => {
  const pageViews = pages.map(page => new PageView(page));
  const visibleElements = new Set<Element>();

  const updatePages = (): void => {
    for (const pageView of pageViews) {
      if (visibleElements.has(pageView.element)) {
        pageView.renderCanvas().catch(onError);
      } else {
        pageView.releaseMemory();
      }
    }
  };

  const visibilityObserver = new IntersectionObserver(
    entries => {
      for (const {target, isIntersecting} of entries) {
        if (isIntersecting) {
          visibleElements.add(target);
        } else {
          visibleElements.delete(target);
        }
      }
      updatePages();
    },
    {root: scrollContainer, rootMargin: '50% 0px'},
  );
  for (const {element} of pageViews) {
    pageList.append(element);
    visibilityObserver.observe(element);
  }
  new ResizeObserver(debounce(updatePages, RESIZE_DEBOUNCE_MS)).observe(
    pageList,
  );
};
