/**
 * A phone calls `onLayout` when a view moves, and react-native-web only when it resizes. This also
 * reports the siblings that a resize or removal moves, so a list's cell offsets stay current.
 */
export class LayoutObserver extends ResizeObserver {
  private readonly targets: WeakSet<Element>;

  constructor(callback: ResizeObserverCallback) {
    const targets = new WeakSet<Element>();
    super((entries, observer) => {
      const entriesByTarget = new Map(entries.map((entry) => [entry.target, entry]));
      for (const entry of entries) {
        listLaterSiblings(entry.target)
          .filter((target) => targets.has(target) && !entriesByTarget.has(target))
          .forEach((target) => entriesByTarget.set(target, { ...entry, target }));
      }
      callback([...entriesByTarget.values()], observer);
    });
    this.targets = targets;
  }

  override observe(target: Element, options?: ResizeObserverOptions): void {
    this.targets.add(target);
    super.observe(target, options);
  }

  override unobserve(target: Element): void {
    this.targets.delete(target);
    super.unobserve(target);
    const nextTarget = listLaterSiblings(target).find((sibling) => this.targets.has(sibling));
    if (nextTarget) {
      // A new observation always reports once.
      super.unobserve(nextTarget);
      super.observe(nextTarget);
    }
  }
}

function listLaterSiblings(element: Element): Element[] {
  const siblings = Array.from(element.parentElement?.children ?? []);
  return siblings.slice(siblings.indexOf(element) + 1);
}
