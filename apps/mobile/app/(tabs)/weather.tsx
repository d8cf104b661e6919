export { WeatherScreen as default } from "@neerbhoomi/app/src/screens/weather/WeatherScreen";
