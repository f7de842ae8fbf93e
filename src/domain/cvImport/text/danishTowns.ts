/** Danish towns of about 4,000 people or more, and the larger cities' districts, as patterns for `alternatives`. */
export const DANISH_TOWNS = `
  københavn copenhagen kbh frederiksberg amager (?:nørre|vester|øster)bro nordhavn sydhavn ørestad valby vanløse brønshøj
  albertslund allerød bagsværd ballerup birkerød brøndby(?:_strand)? charlottenlund dragør espergærde farum fredensborg
  frederikssund frederiksværk gentofte gilleleje gladsaxe glostrup greve hedehusene hellerup helsinge helsingør herlev
  hillerød holte hornbæk humlebæk hundested hvidovre hørsholm ishøj jyllinge karlslunde kastrup kokkedal
  (?:kgs\\._|kongens_)?lyngby lynge måløv nivå nærum rødovre skovlunde slangerup smørum solrød(?:_strand)? stenløse søborg
  (?:høje[_-])?taastrup tårnby vallensbæk vedbæk virum værløse ølstykke

  borup faxe haslev holbæk hvalsø høng jyderup kalundborg korsør køge maribo nakskov nexø nykøbing(?:_(?:f|falster|mors|sj|sjælland))?
  næstved præstø ringsted roskilde rønne sakskøbing skælskør slagelse sorø stege vordingborg

  assens bogense faaborg kerteminde langeskov middelfart munkebo nyborg odense otterup ringe rudkøbing svendborg årslev

  aabenraa åbenrå billund bramming brørup børkop esbjerg fredericia give grindsted gråsten haderslev jelling kolding nordborg padborg
  ribe rødekro sønderborg tønder vamdrup varde vejen vejle vojens ølgod

  aarhus århus brabrand højbjerg risskov skejby tilst tranbjerg viby(?:_j)? åbyhøj bjerringbro brande ebeltoft galten grenaa grenå
  hadsten hammel hedensted herning hinnerup holstebro hornslet horsens hørning ikast juelsminde kjellerup lemvig lystrup odder
  randers ringkøbing ry silkeborg skanderborg skive skjern struer tarm viborg videbæk vildbjerg

  aalborg ålborg aabybro aars brønderslev frederikshavn hadsund hirtshals hjørring hobro løgstør nibe nørresundby skagen
  støvring svenstrup sæby thisted vodskov`;
