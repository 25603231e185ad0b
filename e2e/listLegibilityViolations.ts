/** Runs in the page, so it refers to nothing outside its own body. */
export const listLegibilityViolations = (): string[] => {
  const MIN_BODY_FONT_SIZE = 20;
  const MIN_CAPTION_FONT_SIZE = 17;
  const MIN_TARGET_SIZE = 56;
  // Tab labels and the axes of a chart, which has the role img.
  const CAPTION_CONTAINERS = '[role="tab"], [role="img"]';
  const CONTROLS =
    'button, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="link"]';

  const violations: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>(
    'body *:not([aria-hidden="true"] *)',
  )) {
    if (!element.checkVisibility()) {
      continue;
    }
    const label = element.getAttribute('aria-label');
    const description = label ?? element.textContent;

    if (
      [...element.childNodes].some(
        node => node.nodeType === Node.TEXT_NODE && node.textContent?.trim(),
      )
    ) {
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      if (
        fontSize <
        (element.closest(CAPTION_CONTAINERS)
          ? MIN_CAPTION_FONT_SIZE
          : MIN_BODY_FONT_SIZE)
      ) {
        violations.push(`fontSize=${fontSize}: ${description}`);
      }
      const isClipped =
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > window.innerWidth + 1;
      if (isClipped) {
        violations.push(`clipped text: ${description}`);
      }
    }

    if (element.matches(CONTROLS)) {
      if (
        Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE
      ) {
        violations.push(
          `target=${element.offsetWidth}x${element.offsetHeight}: ${description}`,
        );
      }
      if (!label) {
        violations.push(
          `control without a name: ${element.outerHTML.slice(0, 120)}`,
        );
      }
    }
  }
  return violations;
};
