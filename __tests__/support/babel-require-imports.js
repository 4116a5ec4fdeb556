// Jest has no import() for CommonJS, so it becomes a require that waits a turn.
module.exports = ({template}) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      path.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`,
      );
    },
  },
});
