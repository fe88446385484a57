import type { ImportProblem } from "../api/importing";
import { wordRefusal } from "../refusal";

export type Finding = Omit<ImportProblem, "message">;

const MAX_LISTED_PROBLEMS = 5000;

/** Counts every problem and keeps the first ones, so that a file that is wrong throughout takes little memory. */
export interface ProblemList {
	count: number;
	listed: ImportProblem[];
}

export const noProblems = (): ProblemList => ({ count: 0, listed: [] });

export function addProblem(problems: ProblemList, finding: Finding): void {
	problems.count++;
	if (problems.listed.length >= MAX_LISTED_PROBLEMS) return;
	problems.listed.push({ ...finding, message: wordRefusal(finding.code, finding.details, "en") });
}

export const mergeProblems = (...lists: ProblemList[]): ProblemList => ({
	count: lists.reduce((total, list) => total + list.count, 0),
	listed: lists
		.flatMap((list) => list.listed)
		.sort((a, b) => a.row - b.row)
		.slice(0, MAX_LISTED_PROBLEMS),
});
