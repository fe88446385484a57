import type { Migration } from "./migration";

export const printing: Migration = ({ serialKey }) => [
	`create table "printTemplates" (
		position ${serialKey}, id text not null unique, name text not null, paper text not null, header text not null,
		footer text not null, "showLogo" bigint not null, "isDefault" bigint not null)`,
	`insert into "printTemplates" (id, name, paper, header, footer, "showLogo", "isDefault") values
		('00000000-0000-4000-8000-000000000001', 'Mostrador 80 mm', '80mm', '', '¡Gracias por su compra!', 1, 1),
		('00000000-0000-4000-8000-000000000002', 'Sencilla 80 mm', '80mm', '', '', 0, 0),
		('00000000-0000-4000-8000-000000000003', 'Portátil 58 mm', '58mm', '', '¡Gracias por su compra!', 1, 0),
		('00000000-0000-4000-8000-000000000004', 'Hoja A4', 'A4', '', 'Gracias por preferirnos.', 1, 0)`,
];
