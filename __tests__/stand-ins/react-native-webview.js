// react-native-webview without a page. A test plays the page through `mounted`.
const {Component} = require('react');

const mounted = [];

class WebView extends Component {
  posted = [];

  injected = [];

  componentDidMount() {
    mounted.push(this);
  }

  componentWillUnmount() {
    mounted.splice(mounted.indexOf(this), 1);
  }

  // eslint-disable-next-line react/no-unused-class-component-methods -- called through a ref
  postMessage(text) {
    if (typeof text !== 'string') {
      throw new TypeError('A WebView takes only strings');
    }
    this.posted.push(text);
  }

  // eslint-disable-next-line react/no-unused-class-component-methods -- called through a ref
  injectJavaScript(script) {
    this.injected.push(script);
  }

  render() {
    return null;
  }
}

module.exports = {__esModule: true, default: WebView, WebView, mounted};
