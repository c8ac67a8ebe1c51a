import { createWeatherCache } from '@downroute/client';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceWeatherCache = createWeatherCache(AsyncStorage);
