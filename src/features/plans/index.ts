import { PaywallScreen } from './screens/PaywallScreen';

export { LapseBanner } from './components/LapseBanner';
export { LockedFeature } from './components/LockedFeature';
export { PlanSettingsSection } from './components/PlanSettingsSection';
export { UpgradeBanner } from './components/UpgradeBanner';
export { getPaywallReason } from './domain/paywallReason';
export { useEntitlementSync } from './hooks/useEntitlementSync';
export { usePaywallOnRefusal } from './hooks/usePaywallOnRefusal';
export { default as plansStrings } from './locales/en.json';

export const plansRoutes = { Paywall: PaywallScreen };
