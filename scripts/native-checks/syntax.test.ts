import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { MOBILE_DIRECTORY } from "../workspace";
import { readProjectFile } from "./prebuild-output";

registerDynamicLanguage({ kotlin, swift });

const FILE_PATTERNS = { swift: "*.swift", kotlin: "*.kt" };

function listSourceFiles(pattern: string): string[] {
  const gitArguments = ["ls-files", "--cached", "--others", "--exclude-standard", pattern];
  return execFileSync("git", gitArguments, { cwd: MOBILE_DIRECTORY, encoding: "utf8" })
    .split("\n")
    .filter(Boolean);
}

/** tree-sitter marks an unexpected token as `ERROR`, and inserts a missing one with no text. */
function listErrorLines(node: SgNode): number[] {
  const isError = node.kind() === "ERROR" || node.text() === "";
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

for (const [language, pattern] of Object.entries(FILE_PATTERNS)) {
  test(`the ${language} parser reports a missing brace`, () => {
    assert.deepEqual(listErrorLines(parse(language, "class Task { var id = 1").root()), [1]);
  });

  for (const filePath of listSourceFiles(pattern)) {
    test(`${filePath} has no syntax error`, () => {
      assert.deepEqual(listErrorLines(parse(language, readProjectFile(filePath)).root()), []);
    });
  }
}
