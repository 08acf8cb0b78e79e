const { createElement, useImperativeHandle } = require('react');

/** A native view that shows up with its name as test id. Its commands are on `View.commands`. */
module.exports = (name, commandNames) => {
  const commands = Object.fromEntries(commandNames.map((command) => [command, jest.fn()]));
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => commands);
    return createElement(name, { ...props, testID: name });
  }
  return Object.assign(NativeView, { commands });
};
