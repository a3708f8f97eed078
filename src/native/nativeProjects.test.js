import fs from 'fs';
import {fonts} from '~theme/typography';
import {version} from '../../app.json';

const readProjectFile = path =>
  fs.readFileSync(require.resolve(`../../${path}`), 'utf8');

const xcodeProject = readProjectFile(
  'ios/Crewsquare.xcodeproj/project.pbxproj',
);

test('the iOS version equals the version in app.json', () => {
  const settings = new Set(xcodeProject.match(/MARKETING_VERSION = .*;/g));
  expect([...settings]).toEqual([`MARKETING_VERSION = ${version};`]);
});

// iOS falls back to the system font without an error.
test.each(Object.values(fonts))('iOS bundles the font %s', fontFamily => {
  expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources`);
  expect(readProjectFile('ios/Crewsquare/Info.plist')).toContain(
    `<string>${fontFamily}.ttf</string>`,
  );
});

// With a missing class, iOS shows a black screen and no error.
test('iOS compiles the scene delegate that Info.plist names', () => {
  const [, className] = readProjectFile('ios/Crewsquare/Info.plist').match(
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );

  expect(xcodeProject).toContain(`${className}.swift in Sources`);
  expect(readProjectFile(`ios/Crewsquare/${className}.swift`)).toContain(
    `class ${className}:`,
  );
});
