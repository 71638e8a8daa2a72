export { RoleTabs as default } from '../../src/components/shell/RoleTabs';
