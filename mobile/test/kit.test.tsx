import { fireEvent, render, screen } from "@testing-library/react-native";
import * as keychain from "expo-secure-store";
import { useState } from "react";
import { DateField, MaskedField, NumberField, QuantityStepper } from "@/components/ui";
import { secureStore } from "@/devices/secureStore";
import { readServerUrl, serverInLink } from "@/lib/serverUrl";

/** Renders a control, and gives a function that types into it and returns `[shown text, value]`. */
function control(Control, initial, props = {}) {
	let latest;
	function Holder() {
		const [value, onChange] = useState(initial);
		latest = value;
		return <Control label="Campo" onChange={onChange} value={value} {...props} />;
	}
	render(<Holder />);
	return (text?: string) => {
		if (text !== undefined) fireEvent.changeText(screen.getByLabelText("Campo"), text);
		return [screen.getByLabelText("Campo").props.value, latest];
	};
}

test("a number takes a comma or a point, and its text is never rewritten under the user's fingers", () => {
	const type = control(NumberField, 2.5);
	expect(type()).toEqual(["2,5", 2.5]);
	expect(type("2,")).toEqual(["2,", 2]);
	expect(type("2.50")).toEqual(["2.50", 2.5]);
	expect(type("1.250,75")).toEqual(["1.250,75", 1250.75]);
	expect(type("dos")).toEqual(["dos", Number.NaN]);
	expect(type("")).toEqual(["", null]);
});

test("a stepper passes on only quantities that can be sold, and says why not", () => {
	const type = control(QuantityStepper, 1, { max: 3 });
	expect(screen.getByRole("button", { name: "Uno menos" })).toBeDisabled();
	expect(type("0")).toEqual(["0", 1]);
	expect(screen.getByRole("alert")).toBeOnTheScreen();
	expect(type("0,1")).toEqual(["0,1", 0.1]);
	fireEvent.press(screen.getByRole("button", { name: "Uno más" }));
	expect(type()).toEqual(["1,1", 1.1]);
	expect(type("4")).toEqual(["4", 1.1]);
});

test("a mask adds hyphens but never cuts an ID or a phone number to fit", () => {
	const id = control(MaskedField, "", { mask: "physical" });
	expect(id("112340567")[0]).toBe("1-1234-0567");
	expect(id("01-1234-0567")[1]).toBe("01-1234-0567");
	const phone = control(MaskedField, "", { mask: "phone" });
	expect(phone("88880000")[0]).toBe("8888-0000");
	expect(phone("+1 305 555 0100")[1]).toBe("+13055550100");
});

test("a date is typed day first or picked, and stored year first", () => {
	const type = control(DateField, "");
	expect(type("0503")).toEqual(["05/03", "05/03"]);
	expect(type("5/3/2027")).toEqual(["05/03/2027", "2027-03-05"]);
	fireEvent.press(screen.getByRole("button", { name: "Abrir el calendario" }));
	fireEvent.press(screen.getByRole("button", { name: "Mes anterior" }));
	expect(screen.getByText("Febrero 2027")).toBeOnTheScreen();
	fireEvent.press(screen.getByRole("button", { name: "28/02/2027" }));
	expect(type()).toEqual(["28/02/2027", "2027-02-28"]);
});

test("the secure store holds a key larger than one entry, and a failed save leaves the old one", async () => {
	const large = "ñ🔑\n".repeat(3000);
	await secureStore.set("key", "old");
	await secureStore.set("key", large);
	expect(await secureStore.get("key")).toBe(large);
	jest.mocked(keychain.setItemAsync).mockRejectedValueOnce(new Error("locked"));
	await expect(secureStore.set("key", "new")).rejects.toThrow("locked");
	expect(await secureStore.get("key")).toBe(large);
	await secureStore.remove("key");
	expect(keychain.entries.size).toBe(0);
});

test.each([
	[" Caja.Example.com ", "https://caja.example.com"],
	["127.0.0.1:4000/app/sale", "http://127.0.0.1:4000"],
	["https://caja.local:4000/", "https://caja.local:4000"],
	["https://caja.example.com@other.example.com", null],
	["ftp://caja.example.com", null],
	["", null],
])("the server address %j is read as %j", (typed, expected) => {
	expect(readServerUrl(typed)).toBe(expected);
	expect(serverInLink(`hardwarepos://connect?server=${encodeURIComponent(typed)}`)).toBe(expected);
});
