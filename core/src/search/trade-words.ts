/**
 * What Costa Rica, Mexico, Argentina, Colombia and Spain call the same thing, one group a line. A word may be in
 * several groups, and its groups do not merge.
 */
const groups = `
desatornillador, destornillador, desarmador, atornillador
alicate, pinza
alicate de presión, pinza de presión, pinza perro, hombre solo, mordaza de presión
alicate de extensión, pinza de extensión, pico de loro, picoloro
llave francesa, llave ajustable, llave inglesa, perico, llave de expansión, llave crescent
llave de cañería, llave stilson, stillson, llave para tubo, llave para caño, llave de grifa
llave corofija, llave combinada, llave mixta
llave fija, llave española, llave de boca
llave corona, llave de estrías, llave estriada
llave allen, llave hexagonal, llave bristol
cubo, dado, bocallave, llave de vaso
ratchet, rache, matraca, crique, trinquete, carraca
torquímetro, llave dinamométrica, torcómetro
phillips, cruz, ph
mazo, maza, marro, almádena, combo, macana
cincel, cortafrío, cortafierro, cortahierro
formón, escoplo
pata de chancho, barreta, pata de cabra, barra de uña, sacaclavos
segueta, arco de sierra, marco de sierra, sierra de arco
serrucho, serrote
cúter, cutter, trincheta, exacto, bisturí, cuchilla retráctil
navaja, cortaplumas
cortapernos, cizalla, corta candados
prensa, sargento
morsa, tornillo de banco, prensa de banco
cinta métrica, flexómetro, huincha, cinta de medir
vernier, pie de rey, calibrador, calibre
tiralíneas, chocla, cimbra
llaneta, llana, fratacho, fratás, flota
cuchara de albañil, palustre, paleta de albañil
carretillo, carretilla, buggy
perra, diablo de carga, zorra, carretilla de carga
gata, gato, crique hidráulico
tecle, polipasto, aparejo, diferencial
pico, zapapico, piocha, picota, talacho
azadón, azada
machete, cuchillo de monte, rula, peinilla
escoba de jardín, escoba metálica, barrehojas
manguera de riego, manguera de jardín
tijera de podar, podadera, tijera de poda
motoguadaña, desbrozadora, desmalezadora, guadaña, chapeadora
orilladora, bordeadora
cortacésped, podadora, cortadora de césped, cortadora de zacate, cortadora de pasto
zacate, césped, pasto, grama
fumigador, pulverizador, bomba de espalda, atomizador, rociador
aspersor, regador
esmeriladora, amoladora, esmeril angular, radial, metabo
pulidora, amoladora, esmeril angular
taladro percutor, rotomartillo, martillo perforador
taladro, agujereadora
caladora, sierra de vaivén
ingletadora, ingleteadora, sierra de inglete
router, fresadora, rebajadora, tupí
hidrolavadora, hidrolimpiadora, lavadora a presión
generador, planta eléctrica, grupo electrógeno
soldadora, máquina de soldar
cautín, soldador de estaño, soldador eléctrico, soldador lápiz
electrodo, varilla de soldar
engrapadora, engrampadora, grapadora
grapa, grampa
broca, mecha
broca sierra, brocasierra, sierra copa, corona perforadora
broquero, mandril, portabrocas
mototool, minitorno
carda, grata, cepillo de alambre
disco flap, disco laminado, rueda flap
tornillo, pija
perno, bulón
tirafondo, tornillo para madera hexagonal
arandela, rondana, roldana, golilla, guasa
espander, taco, tarugo, taquete, chazo, expansor
varilla roscada, espárrago
armella, cáncamo, pitón
gaza, abrazadera
amarra plástica, cincho, precinto, brida, amarre plástico, tie wrap
mecate, cuerda, soga, lazo, piola
pita, hilo, cordel
eslinga, cinta de amarre, faja de amarre, tensor de carga
bisagra, gozne
cerradura, llavín, chapa
picaporte, pasador, cerrojo, pestillo
manija, jaladera, tirador, agarradera, manilla
ménsula, escuadra de repisa, pie de amigo
rodín, rodaja, rueda, garrucha
llanta, neumático, cubierta
rodamiento, rulemán, balero, cojinete, rol
cedazo, mosquitero, tela mosquitera
malla, tejido
lona, manteado, toldo, cobertor
tubo, caño, tubería, cañería
unión, cople, cupla, manguito, acople
tee, te
niple, entrerrosca
reducción, buje, bushing
llave de chorro, canilla, grifo, llave de jardín, llave para manguera, llave de nariz
cachera, mezcladora, grifería, monomando, monocomando
llave de paso, válvula de esfera, válvula de bola, válvula esférica, llave esférica
válvula check, válvula de retención, válvula antirretorno, pichancha
ducha, regadera, aspersión
inodoro, servicio sanitario, wc, excusado, retrete, taza de baño
lavatorio, lavabo, lavamanos
fregadero, tarja, bacha, pileta de cocina, lavaplatos
sifón, céspol, trampa
boya, flotador, flotante
manguera de abasto, tubo de abasto, flexible, latiguillo, manguera para lavabo
destaqueador, destapacaños, sopapa, desatascador, chupa
teflón, cinta selladora, ptfe
empaque, junta, empaquetadura
canoa, canaleta, canalón
tanque de agua, tinaco
calentador de agua, termotanque, boiler, calefón
piscina, pileta, alberca
bombillo, bombilla, foco, lámpara, ampolleta, bombita
foco de mano, linterna
reflector, proyector
plafón, plafonera
apagador, interruptor, llave de luz, switch
tomacorriente, toma, contacto, enchufe
enchufe, clavija, ficha
breaker, disyuntor, interruptor termomagnético, llave térmica, térmica
centro de carga, caja de breakers, tablero eléctrico
extensión, alargue, alargador, prolongador
regleta, multicontacto, zapatilla, multitoma
tape, cinta aislante, cinta de aislar, cinta aisladora
portalámpara, socket, roseta
multímetro, tester, polímetro
probador de corriente, buscapolo
batería, pila
inalámbrico, a batería, sin cable
brocha, pincel, pinceleta
rodillo, felpa
bandeja, charola, cubeta para pintura
spray, aerosol
thinner, diluyente, adelgazador, disolvente, solvente
aguarrás, varsol, trementina
anticorrosivo, antióxido, minio, convertidor
pintura, látex, esmalte
barniz, laca
tinte, tinta, entonador
masilla, enduido, resanador, plaste
masking, cinta de enmascarar, cinta de papel, cinta de pintor
cinta gris, cinta para ducto, duct tape, cinta americana, cinta multipropósito
silicón, silicona
pegamento, adhesivo, goma de pegar, cola, pegante
pistola de calafateo, pistola calafateadora, pistola para silicón, pistola aplicadora
lija de agua, lija al agua
concreto, hormigón
batidora de concreto, mezcladora de concreto, hormigonera, revolvedora, trompo
repello, revoque, pañete, enlucido
block, bloque
flete, acarreo, transporte de carga
fragua, pastina, boquilla para cerámica
gypsum, tablaroca, durlock, drywall, pladur
plywood, triplay, contrachapado, terciado, madera contrachapada
lámina de zinc, lámina galvanizada, chapa galvanizada
perling, polín, perfil c
azulejo, cerámica, baldosa
balde, cubeta
estañón, tambo, barril, tambor
basurero, bote de basura, cesto, caneca, tacho
palo de piso, trapeador, mopa, fregona, trapero
escoba, escobillón
mecha de limpieza, estopa, wipe
cloro, lavandina, lejía
veneno para ratas, raticida, rodenticida
abono, fertilizante
maceta, macetero, matera
anteojos, lentes, gafas, antiparras, monogafas
mascarilla, cubrebocas, barbijo, tapabocas, respirador
careta, máscara
orejeras, protector auditivo
capa, impermeable, poncho, traje de lluvia
overol, mameluco, kimono
zapato de seguridad, botín de seguridad, bota de seguridad
delantal, mandil, peto
carnaza, descarne
abanico, ventilador
cilindro de gas, garrafa, bombona
gasolina, nafta, naftero
inyector de grasa, engrasadora, grasera
machuelo, macho de roscar
tarraja, terraja
hule, goma, caucho
hierro, fierro
bronce, latón
galvanizado, zincado, cincado
mango, cabo
juego, set, kit, jgo
repuesto, refacción, recambio, rpto
caja de herramientas, valija, maletín
café, marrón
morado, violeta
anaranjado, naranja
plateado, plata
dorado, oro
transparente, cristal, incoloro
blanco, bco, blco
blanca, bca
negro, ngo, ngr
grande, gde
pequeño, chico
general, gral
inoxidable, inox
metro, mt, mts
kilo, kg
litro, lt, lts
galón, gal, gln
pieza, pza, pzas
`;

export const tradeWords: string[][] = groups
	.trim()
	.split("\n")
	.map((line) => line.split(", "));
