import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const operationsRefusals = {
	disk_failed: { status: 503, es: "El disco del servidor dio un error y no se sabe si esto se guardó. Avise a quien administra el servidor.", en: "The server's disk gave an error, and this may or may not be saved. Tell whoever runs the server." },
	backup_no_room: { status: 507, es: "No cabe otro respaldo en el disco. Libere espacio o apunte BACKUP_DIR a otro disco.", en: "The disk has no room for another backup. Free some space, or point BACKUP_DIR at another disk." },
	backup_folder_unusable: { status: 409, es: "No se puede escribir en la carpeta de respaldos. Revise que el disco esté conectado y sus permisos.", en: "The backup's folder cannot be written. Check that its disk is connected, and its permissions." },
	backup_failed: { status: 409, es: "La copia salió dañada y se descartó. Ejecute «hardware-pos check» en el servidor.", en: "The copy came out damaged and was discarded. Run hardware-pos check on the server." },
	backups_need_sqlite: { status: 409, es: "Los datos están en PostgreSQL, que se respalda con pg_dump.", en: "The data is in PostgreSQL. Back it up with pg_dump and restore it with pg_restore." },
	backup_link_expired: { status: 403, es: "El enlace venció. Pida la descarga de nuevo en Ajustes, Respaldos.", en: "The link has expired. Ask for the download again in Settings, Backups." },
	not_restored: { status: 409, es: "La numeración solo se adelanta después de restaurar un respaldo.", en: "The numbering is moved only after a restore." },
	numbering_unconfirmed: { status: 409, es: "Se restauró un respaldo y no se sabe qué números ya se usaron. No se puede emitir hasta que la persona dueña confirme la numeración en Ajustes, Respaldos.", en: "A backup was restored, and the numbers already used are not known. Nothing can be issued until the owner confirms the numbering in Settings, Backups." },
} satisfies RefusalTable;
