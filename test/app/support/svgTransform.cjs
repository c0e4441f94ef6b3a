module.exports = {
  process: xml => ({
    code: `
      const { createElement } = require('react');
      const { SvgXml } = require('react-native-svg');
      module.exports = props =>
        createElement(SvgXml, { xml: ${JSON.stringify(xml)}, ...props });
    `,
  }),
};
