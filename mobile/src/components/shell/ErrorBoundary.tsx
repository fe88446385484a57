import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import { EmptyState } from "@/components/ui";
import { errorMessage } from "@/lib/errors";
import { i18n } from "@/lib/i18n";

interface State {
	error: Error | null;
}

/** Keeps one broken screen from blanking the till. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
	override state: State = { error: null };

	static getDerivedStateFromError(error: Error): State {
		return { error };
	}

	override render(): ReactNode {
		if (!this.state.error) return this.props.children;
		return (
			<EmptyState
				action={{ label: i18n.t("retry"), onPress: () => this.setState({ error: null }) }}
				icon={CircleAlert}
				message={errorMessage(this.state.error)}
				title={i18n.t("errors.crashed")}
			/>
		);
	}
}
