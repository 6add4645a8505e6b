/**
 * On a phone `onLayout` also fires when a view moves. A drag depends on those offsets, and with stale
 * ones a list can mount all its rows. The browser's source for it, ResizeObserver, reports size changes
 * only. Observing an element anew reports it again, so each report refreshes the moved elements.
 */
export function reportMovedElements(): void {
  const observations = new Map<HTMLElement, { observer: ResizeObserver; offsetTop: number }>();

  function reobserveMovedElements(): void {
    for (const [element, { observer, offsetTop }] of [...observations]) {
      if (element.offsetTop === offsetTop) continue;
      observer.unobserve(element);
      observer.observe(element);
    }
  }

  window.ResizeObserver = class extends ResizeObserver {
    constructor(callback: ResizeObserverCallback) {
      super((entries, observer) => {
        for (const { target } of entries) {
          if (target instanceof HTMLElement)
            observations.set(target, { observer, offsetTop: target.offsetTop });
        }
        callback(entries, observer);
        requestAnimationFrame(reobserveMovedElements);
      });
    }

    override unobserve(element: HTMLElement): void {
      observations.delete(element);
      super.unobserve(element);
    }
  };
}

/**
 * In a browser, Reanimated measures a row and inserts a keyframes rule for it, row after row. Each
 * insertion makes the next measurement recompute every style, so the rules wait for a microtask.
 */
export function batchKeyframeRules(): void {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index = 0) {
    if (!rule.startsWith("@keyframes REA")) return insertRule.call(this, rule, index);
    queueMicrotask(() => insertRule.call(this, rule, index));
    return index;
  };
}
