export { ImportScreen as default } from '../src/components/import/ImportScreen';
