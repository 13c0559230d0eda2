export { DashboardMic } from './components/DashboardMic.jsx';
export { HandsFreeSwitch } from './components/HandsFreeSwitch.jsx';
export { SessionMic } from './components/SessionMic.jsx';
export { VoiceLogSheet } from './screens/VoiceLogSheet.jsx';
