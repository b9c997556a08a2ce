/** The files of app/, as Metro collects them for expo-router. */
export default require.context('./app', true, /\.js$/);
