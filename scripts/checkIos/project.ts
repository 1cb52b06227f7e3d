import {PBXFileReference, XcodeProject} from '@bacons/xcode';
import {difference} from 'es-toolkit';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {failOnAny, findFiles} from './tools';

const pathOf = (file: PBXFileReference) =>
  path.relative('.', file.getRealPath());

export async function checkProject() {
  const project = XcodeProject.open(
    path.resolve('ios/Kerbfind.xcodeproj/project.pbxproj'),
  );
  const files = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(file => file.props.sourceTree === '<group>')
    .filter(file => !pathOf(file).startsWith('ios/Pods/'));

  failOnAny(
    files.map(pathOf).filter(file => !existsSync(file)),
    'The project names files that aren’t there:',
  );
  const built = files.filter(file => file.getBuildFiles().length > 0);
  failOnAny(
    difference(await findFiles('ios/Kerbfind', '.swift'), built.map(pathOf)),
    'The target leaves out:',
  );
  return `it parses, and its ${files.length} files are in place`;
}
