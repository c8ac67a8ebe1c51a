export { deviceWeatherCache as browserWeatherCache } from '../../apps/mobile/src/services/device/weatherCache';
