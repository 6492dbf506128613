// A function without the 'worklet' directive runs in the browser and in Jest, but crashes on the phone's UI thread.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const LIBRARY_WORKLETS = ['scheduleOnRN', 'scrollTo', 'withTiming'];
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler)/;
const WORKLET_CODE_PATTERN = /_init_data=\{code:("(?:[^"\\]|\\.)*")/g;

/** Returns the worklets that the phone's Babel configuration extracts from a file, in order of definition. */
function listWorklets(filePath) {
  const { code } = transformFileSync(filePath, {
    envName: 'production',
    caller: { name: 'metro', platform: 'ios' },
  });
  return [...code.matchAll(WORKLET_CODE_PATTERN)].map(([, literal]) => {
    const workletCode = JSON.parse(literal);
    const capturedNames = /\[([^\]]*)\]=this\.__closure/.exec(workletCode)?.[1].split(',') ?? [];
    return {
      fileName: path.basename(filePath),
      name: /function ([A-Za-z0-9]+)/.exec(workletCode)[1],
      calledNames: capturedNames.filter((name) => new RegExp(`(?<![.\\w])${name}\\(`).test(workletCode)),
    };
  });
}

const worklets = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /\.tsx?$/.test(fileName))
  .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
  .filter((filePath) => WORKLET_SOURCE_PATTERN.test(readFileSync(filePath, 'utf8')))
  .flatMap(listWorklets);

const calls = worklets.flatMap(({ fileName, calledNames }, callerIndex) =>
  calledNames.map((name) => ({ fileName, name, callerIndex })),
);

it('finds the calls that gestures make', () => {
  expect(calls.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['beginDrag', 'getPaintRange', 'findFrameAt']),
  );
});

it('calls only worklets from a worklet', () => {
  const workletNames = new Set([...LIBRARY_WORKLETS, ...worklets.map(({ name }) => name)]);

  expect(calls.filter(({ name }) => !workletNames.has(name))).toEqual([]);
});

it('defines a worklet before the worklets that capture it, since a worklet is not hoisted', () => {
  const forwardCalls = calls.filter(({ fileName, name, callerIndex }) =>
    worklets.slice(callerIndex + 1).some((worklet) => worklet.fileName === fileName && worklet.name === name),
  );

  expect(forwardCalls).toEqual([]);
});
