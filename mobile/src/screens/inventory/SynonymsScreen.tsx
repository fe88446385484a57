import { synonymGroupsSchema, synonymRoutes } from "@pos/core/api/products";
import Languages from "lucide-react-native/icons/languages";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
	Button,
	Dialog,
	Form,
	FormText,
	ListRow,
	QueryList,
	Screen,
	toastError,
	useSubmit,
	useZodForm,
} from "@/components/ui";
import { useRouteMutation, useRouteQuery } from "@/lib/routeHooks";

const splitWords = (typed: string): string[] =>
	typed
		.split(",")
		.map((word) => word.trim())
		.filter(Boolean);

// The words share one field, so a complaint about any of them is shown there.
const groupSchema = z.object({
	words: z.string().transform((typed, context) => {
		const words = splitWords(typed);
		const issue = synonymGroupsSchema.element.safeParse(words, { reportInput: true }).error?.issues[0];
		if (issue) context.issues.push({ ...issue, path: [], message: undefined } as z.core.$ZodRawIssue);
		return words;
	}),
});

interface GroupDialogProps {
	/** Empty for a new group. */
	group: string[];
	/** Puts these groups in its place: one to save it, none to delete it. */
	replace: (groups: string[][]) => Promise<void>;
	onClose: () => void;
}

function GroupDialog({ group, replace, onClose }: GroupDialogProps): ReactNode {
	const { t } = useTranslation(["inventory", "common"]);
	const form = useZodForm(groupSchema, { words: group.join(", ") });
	const submit = useSubmit(form, ({ words }) => replace([words]));
	return (
		<Dialog
			footer={
				<>
					{group.length > 0 && (
						<Button
							label={t("common:delete")}
							onPress={() => replace([]).catch(toastError)}
							variant="danger"
						/>
					)}
					<Button grow label={t("common:save")} loading={form.formState.isSubmitting} onPress={submit} />
				</>
			}
			onClose={onClose}
			title={t("synonyms.title")}
		>
			<Form form={form} onSubmit={submit}>
				<FormText
					autoCapitalize="none"
					autoFocus
					form={form}
					hint={t("synonyms.wordsHint")}
					label={t("synonyms.words")}
					name="words"
				/>
			</Form>
		</Dialog>
	);
}

export function SynonymsScreen(): ReactNode {
	const { t } = useTranslation("inventory");
	const query = useRouteQuery("synonyms", synonymRoutes.get);
	const save = useRouteMutation(synonymRoutes.save, ["synonyms"]);
	const [editing, setEditing] = useState<string[]>();
	const groups = query.data?.groups;

	async function replace(replacements: string[][]): Promise<void> {
		const replaced = [editing, ...replacements].map(String);
		const others = groups?.filter((group) => !replaced.includes(String(group))) ?? [];
		await save.mutateAsync({ body: { groups: [...replacements, ...others] } });
		setEditing(undefined);
	}

	return (
		<Screen
			mainAction={groups && { icon: Plus, label: t("synonyms.add"), onPress: () => setEditing([]) }}
			scroll={false}
			subtitle={t("synonyms.hint")}
			title={t("synonyms.title")}
			width="form"
		>
			<QueryList
				empty={{ icon: Languages, title: t("synonyms.emptyTitle"), message: t("synonyms.emptyMessage") }}
				keyOf={String}
				query={{ ...query, data: groups }}
				renderItem={(group) => <ListRow onPress={() => setEditing(group)} title={group.join(" = ")} />}
			/>
			{editing && <GroupDialog group={editing} onClose={() => setEditing(undefined)} replace={replace} />}
		</Screen>
	);
}
