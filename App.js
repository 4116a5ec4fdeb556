import App from './lib/app';

export default App;
