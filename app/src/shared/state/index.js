export { AccountContext, useAccount } from './account.js';
export { useLogbook, useProfile, useStoreState, useStoreStateWhileFocused } from './records.js';
export { ServicesContext, useServices } from './services.js';
export { TodayProvider, useToday } from './today.jsx';
