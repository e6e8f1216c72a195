const { transpile } = require('typescript');

const OPTIONS = {
  target: 'es2022',
  module: 'commonjs',
  jsx: 'react-jsx',
  useDefineForClassFields: false,
};

exports.process = (source, path) => {
  const options = { ...OPTIONS, inlineSourceMap: !path.includes('node_modules') };
  // TypeScript would leave a file named .mjs an ES module.
  const code = transpile(source, options, path.replace(/\.mjs$/, '.js'));
  // In a scope of its own, since an ES module is free to declare `module`.
  return { code: `(() => {${code}\n})();` };
};
