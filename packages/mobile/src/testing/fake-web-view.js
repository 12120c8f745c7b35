const { Component, createElement } = require('react');
const { View } = require('react-native');

/** Stands in for react-native-webview. It keeps the strings that the app posts to the page. */
class WebView extends Component {
  /** Every web view mounted so far. */
  static mounted = [];
  posted = [];

  componentDidMount() {
    WebView.mounted.push(this);
  }

  postMessage(text) {
    this.posted.push(text);
  }

  render() {
    return createElement(View, { testID: this.props.testID });
  }
}

module.exports = { WebView };
