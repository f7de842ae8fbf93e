export const COMPUTING = `
information technology, ict, computer, computing, pc = it, edb, computer, pc, informationsteknologi
computer science, informatics, cs = datalogi, informatik > information technology, science
digital, digitalisation, digitise = digital, digitalisere
software = software > information technology
programming, code, coding, software engineering = programmere, kode, kodning > software, make
app, apps = app, applikation > software
web, website, online, internet, homepage = web, hjemmeside, website, online, internet
page = side
mobile = mobil
frontend, front end = frontend > web, programming
backend, back end, server side = backend > programming
fullstack, full stack = fullstack > frontend, backend
embedded, firmware = indlejret > software
api, endpoint, web service = api, snitflade
rest, restful > api
microservice, micro service = mikroservice
distributed = distribueret
integration, integrate = integration, integrere
architecture, architectural = arkitektur
data, dataset = data
database, db, rdbms = database
relational = relationel
data warehouse, data lake, dwh = datavarehus > data
pipeline, etl, elt = pipeline
business intelligence, bi, visualisation, visualise = visualisere > data
model = model, modellere
ai, artificial intelligence, genai = kunstig intelligens
machine learning, ml = maskinlæring > ai
algorithm = algoritme
cloud = cloud, skyen
infrastructure = infrastruktur
infrastructure as code, iac > infrastructure
server, hosting = server, servere
network, networking, lan, wan = netværk
hardware, laptop = hardware
virtualisation, virtual = virtualisering, virtuel
container, containerisation, containerised = container
orchestration = orkestrering
devops, sre, site reliability
ci cd, cicd, ci, continuous integration, continuous delivery, continuous deployment > pipeline, devops
deploy, release = deploye, release, frigive
migrate = migrere, konvertere
configure = konfigurere
version control, source control = versionsstyring, versionskontrol
test = test, teste, afprøve
unit test, automated test, test automation, tdd, test driven = unittest, testautomatisering, automatiseret test, automatisere test > test
cybersecurity, cyber security, information security, infosec = cybersikkerhed, informationssikkerhed > security
access, permission, authentication = adgang, rettighed
backup = backup, sikkerhedskopi
helpdesk, help desk, service desk, technical support, first line, user support = helpdesk, servicedesk, brugersupport, supporter > help
ticket, ticketing = ticket, billet
user, end user = brugere, slutbruger
ux, user experience, usability = brugeroplevelse, brugervenlighed > design
ui, user interface = brugerflade, brugergrænseflade > design
accessibility, wcag, a11y = tilgængelighed
prototype, wireframe, mockup = prototype
specification, spec, user story = kravspecifikation, specifikation
agile, sprint = agil
scale, scalable, scalability = skalere, skalerbar
latency, response time, load time = svartid
search = søgning
spreadsheet = regneark
erp, enterprise resource planning, accounting system, accounting software, finance system = erp, økonomisystem, regnskabsprogram, regnskabssystem
crm, customer relationship management
cms, content management system
wms, warehouse management system = lagerstyringssystem, lagersystem
cad, computer aided design
health record, ehr, emr, patient record, medical record, electronic health record, electronic patient record = epj, journal, patientjournal, elektronisk patientjournal, omsorgssystem, journalsystem > document
script, macro = script, makro
`;

/** Widespread products and methods: their other spellings, and what knowing them shows. */
export const TOOLS = `
microsoft office, ms office, office 365, microsoft 365, m365, o365, office suite = officepakke, office pakke
excel, ms excel, microsoft excel > spreadsheet, microsoft office
powerpoint, ms powerpoint, microsoft powerpoint > microsoft office
outlook, ms outlook, microsoft outlook > microsoft office
sharepoint
microsoft, ms
google sheets > spreadsheet
power bi, powerbi > business intelligence
tableau > business intelligence
qlik, qlikview > business intelligence
looker > business intelligence
sap > erp
business central, navision, dynamics nav > erp
dynamics 365, d365, axapta, dynamics ax > erp
netsuite > erp
xero > erp
quickbooks > erp
salesforce > crm
hubspot > crm
pipedrive > crm
wordpress > cms
umbraco > cms
drupal > cms
sitecore > cms
shopify > ecommerce, cms
magento > ecommerce
woocommerce > ecommerce
mailchimp > newsletter
klaviyo > newsletter
google analytics, ga4 > analyse
google ads, adwords > advertising
facebook, meta > social media
instagram > social media
linkedin > social media
tiktok > social media
youtube > social media
adobe, creative cloud, adobe creative cloud, adobe creative suite
photoshop > adobe
indesign > adobe
illustrator > adobe
figma > design
autocad > cad
revit > cad
solidworks > cad
jira
zendesk > ticket
servicenow > ticket
scrum > agile
kanban > agile
six sigma > lean
prince2 > project management
javascript, js, ecmascript > programming
typescript, ts > javascript
node, nodejs > javascript, backend
react, reactjs > frontend
react native > mobile
angular, angularjs > frontend
vue, vuejs > frontend
html, html5 > web
css, css3 > web
python > programming
django > python
java > programming
kotlin > programming
c#, csharp > programming, dotnet
dotnet, .net, aspnet > programming
c++, cpp > programming
golang > programming
php > programming
ruby > programming
ios > mobile
android > mobile
graphql > api
sql > database, relational
postgresql, postgres > sql
mysql, mariadb > sql
sql server, mssql, t sql > sql
nosql > database
mongodb, mongo > nosql
redis > nosql
aws, amazon web services > cloud
azure, microsoft azure > cloud
gcp, google cloud, google cloud platform > cloud
docker > container
kubernetes, k8s > container, orchestration
terraform > infrastructure as code
ansible > infrastructure as code
git > version control
github > git
gitlab > git
jenkins > ci cd
linux, unix, ubuntu, debian, rhel
vmware > virtualisation
active directory, entra, entra id
cypress > unit test
playwright > unit test
selenium > unit test
jest > unit test
pytest > unit test
junit > unit test
`;
