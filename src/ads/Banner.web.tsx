export { HouseBanner as Banner } from './HouseBanner';
