import { TextInput } from 'react-native';

/** A browser scrolls even a clipping view to show a focused control, which would shift a sheet as it opens. */
function resetClippingViewScroll({ target }: Event): void {
  if (target instanceof Element && target.tagName === 'DIV' && getComputedStyle(target).overflow === 'hidden')
    target.scrollTo(0, 0);
}

export function matchPhoneBehavior(): void {
  // The bottom sheet calls currentlyFocusedInput, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  document.addEventListener('scroll', resetClippingViewScroll, { capture: true });
}
