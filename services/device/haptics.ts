import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export type ImpactStrength = 'light' | 'medium';

export interface HapticsService {
  playImpact(strength: ImpactStrength): void;
}

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

export const deviceHaptics: HapticsService = {
  playImpact(strength) {
    // A device without a vibration motor rejects the call.
    impactAsync(IMPACT_STYLES[strength]).catch(() => undefined);
  },
};
