import { Problem } from "@pos/backend/operations/problem";

export const explainPort =
	(setting: string, port: number) =>
	(error: NodeJS.ErrnoException): never => {
		if (error.code === "EADDRINUSE")
			throw new Problem(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`);
		if (error.syscall === "listen" || error.syscall === "getaddrinfo")
			throw new Problem(`Cannot listen there. Check HOST and ${setting}: ${error.message}`);
		throw error;
	};
