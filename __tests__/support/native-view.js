const {readFileSync} = require('node:fs');
const {createElement, useImperativeHandle} = require('react');

/**
 * A stand-in for a library's native view: a host element called `name`, which
 * refuses any prop that the library's own `declarations` files do not have.
 */
function nativeView(name, {declarations, methods}) {
  const text = declarations
    .map((file) => readFileSync(`${__dirname}/../../node_modules/${file}`))
    .join();
  const isKnown = (prop) =>
    ['style', 'testID'].includes(prop) ||
    new RegExp(`^\\s+${prop}\\??:`, 'm').test(text);

  return function NativeView({ref, ...props}) {
    useImperativeHandle(ref, () => methods);
    const unknown = Object.keys(props).find((prop) => !isKnown(prop));
    if (unknown) throw new TypeError(`${name} has no prop ${unknown}`);
    return createElement(name, props);
  };
}

module.exports = {nativeView};
