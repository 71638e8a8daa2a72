export { SwingScreen as default } from '../../src/components/swing/SwingScreen';
