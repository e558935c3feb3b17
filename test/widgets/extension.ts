// Runs a layout as the widget extension does: from its compiled string, with nothing of its module in scope.
import { transformFileSync } from '@babel/core';
import { runInNewContext } from 'node:vm';

const element = (type, { children, modifiers = [], ...props }) => ({
  type,
  ...props,
  modifiers: Object.fromEntries(modifiers),
  children: [children].flat(Infinity).filter((child) => child || child === 0),
});

export function compiledLayout(name, isDev) {
  const globals = { _jsx: element, _jsxs: element, _jsxDEV: element, _jsxFileName: 'widget' };
  const provideExpoUi = () => ({
    visitor: {
      ImportDeclaration({ node }) {
        for (const { imported } of node.specifiers) {
          if (node.source.value === '@expo/ui/swift-ui') globals[imported.name] = imported.name;
          if (node.source.value === '@expo/ui/swift-ui/modifiers')
            globals[imported.name] = (value) => [imported.name, value];
        }
      },
    },
  });
  const { code } = transformFileSync(`src/widgets/ios/${name}.tsx`, {
    presets: ['babel-preset-expo'],
    plugins: [provideExpoUi],
    envName: isDev ? 'development' : 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  if (typeof exports[name] !== 'string') throw new Error(`${name} was not compiled to a string.`);
  const layout = runInNewContext(`(${exports[name]})`, { ...globals, shapes: { capsule: () => 'capsule' } });
  return (props, environment) => layout(JSON.parse(JSON.stringify(props)), environment);
}

export const nodesOf = (node) => (node?.type ? [node, ...node.children.flatMap(nodesOf)] : []);

function timerText({ lower, upper }, now) {
  const seconds = Math.max(0, upper - Math.max(now, lower)) / 1000;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** What can be read at `now`, with timers in minutes and seconds. */
export const textsOf = (node, now?) =>
  nodesOf(node)
    .filter(({ type }) => type === 'Text')
    .map(({ timerInterval, children }) =>
      timerInterval ? timerText(timerInterval, now) : children.join(''),
    );
