// Metro serves a dynamically imported module only from inside the project root.
export { createMapService } from '@/services/device/map';
