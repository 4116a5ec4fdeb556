// Metro keeps every export of a module, and @mdi/js has 7,000 of them.
// This turns each imported icon into a constant, so only those in use ship.
const icons = require('@mdi/js');

module.exports = ({types}) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({imported, local}) => {
        if (!icons[imported.name]) {
          throw path.buildCodeFrameError(`No icon is named ${imported.name}`);
        }
        path.scope.removeBinding(local.name);
        return types.variableDeclarator(
          local,
          types.stringLiteral(icons[imported.name]),
        );
      });
      path.replaceWith(types.variableDeclaration('const', constants));
    },
  },
});
