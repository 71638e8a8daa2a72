export { SensorPill } from './SensorPill';
export { SimulatorPanel } from './SimulatorPanel';
