import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLE_BY_EVENT = {
  dragStart: ImpactFeedbackStyle.Medium,
  drop: ImpactFeedbackStyle.Light,
  swipeThreshold: ImpactFeedbackStyle.Rigid,
};

export function playHaptic(event: keyof typeof STYLE_BY_EVENT): void {
  void impactAsync(STYLE_BY_EVENT[event]);
}
