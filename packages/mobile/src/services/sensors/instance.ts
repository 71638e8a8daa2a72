import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '../clock';
import { simulator, transport } from './platformTransport';
import { SensorHub } from './sensorHub';
import { SensorMemory } from './sensorMemory';

export const sensors = new SensorHub(transport, new SensorMemory(AsyncStorage), systemClock);

export { simulator };
