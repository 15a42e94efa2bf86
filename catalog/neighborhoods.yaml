# The areas that people choose from. The format is in docs/catalog.md.

- id: national-mall
  name: National Mall
  region: DC
  aliases: [The Mall, Smithsonian, Federal Triangle]

- id: penn-quarter
  name: Penn Quarter & Chinatown
  region: DC
  aliases: [Penn Quarter, Chinatown, Gallery Place, Judiciary Square]

- id: downtown
  name: Downtown
  region: DC
  aliases: [Metro Center, Farragut, Golden Triangle, McPherson Square, Franklin Square]

- id: foggy-bottom
  name: Foggy Bottom & West End
  region: DC
  aliases: [Foggy Bottom, West End, GWU]

- id: georgetown
  name: Georgetown
  region: DC
  aliases: [Burleith, Georgetown Waterfront]

- id: dupont-circle
  name: Dupont Circle
  region: DC
  aliases: [Dupont, '17th Street']

- id: embassy-row
  name: Embassy Row & Kalorama
  region: DC
  aliases: [Embassy Row, Kalorama, Sheridan Circle]

- id: logan-circle
  name: Logan Circle
  region: DC
  aliases: [Logan, '14th Street', Thomas Circle]

- id: u-street
  name: U Street
  region: DC
  aliases: [U St, U Street Corridor, Cardozo, '14th & U']

- id: shaw
  name: Shaw
  region: DC
  aliases:
    [Mount Vernon Square, Mount Vernon Triangle, LeDroit Park, Howard University, Bloomingdale]

- id: adams-morgan
  name: Adams Morgan
  region: DC
  aliases: [AdMo, '18th Street', Lanier Heights]

- id: columbia-heights
  name: Columbia Heights
  region: DC
  aliases: [Meridian Hill, Tivoli]

- id: mount-pleasant
  name: Mount Pleasant
  region: DC
  aliases: [Mt Pleasant, Mt. Pleasant]

- id: petworth
  name: Petworth
  region: DC
  aliases: [Park View, '16th Street Heights', Upshur Street]

- id: takoma-dc
  name: Takoma DC
  region: DC
  aliases: [Takoma, Brightwood, Shepherd Park]

- id: brookland
  name: Brookland & Edgewood
  region: DC
  aliases: [Brookland, Edgewood, Catholic University, CUA, Bryant Street]

- id: noma-union-market
  name: NoMa & Union Market
  region: DC
  aliases: [NoMa, Union Market, Eckington, Gallaudet, Union Station]

- id: ivy-city
  name: Ivy City
  region: DC
  aliases: [Langdon, Brentwood DC]

- id: h-street
  name: H Street
  region: DC
  aliases: [H Street NE, H St, H Street Corridor, Atlas District, Trinidad]

- id: capitol-hill
  name: Capitol Hill
  region: DC
  aliases: [The Hill, Eastern Market, Barracks Row]

- id: navy-yard
  name: Navy Yard
  region: DC
  aliases: [Capitol Riverfront, The Yards, Ballpark District]

- id: the-wharf
  name: The Wharf & Southwest
  region: DC
  aliases: [The Wharf, Wharf, Southwest Waterfront, Southwest, SW, L'Enfant Plaza]

- id: anacostia
  name: Anacostia
  region: DC
  aliases: [Historic Anacostia, Fort Stanton]

- id: congress-heights
  name: Congress Heights
  region: DC
  aliases: [St. Elizabeths, Douglass, Shipley Terrace]

- id: benning-deanwood
  name: Benning & Deanwood
  region: DC
  aliases: [Benning, Deanwood, Minnesota Avenue]

- id: cleveland-park
  name: Cleveland Park & Woodley Park
  region: DC
  aliases: [Cleveland Park, Woodley Park, Cathedral Heights, Glover Park]

- id: van-ness
  name: Van Ness
  region: DC
  aliases: [Forest Hills, UDC]

- id: chevy-chase-dc
  name: Chevy Chase DC
  region: DC
  aliases: [Upper Connecticut Avenue, Friendship Heights]

- id: tenleytown
  name: Tenleytown & AU
  region: DC
  aliases: [Tenleytown, Tenley, American University, AU Park, Spring Valley]

- id: palisades
  name: Palisades & Foxhall
  region: DC
  aliases: [The Palisades, Palisades, Foxhall, Wesley Heights]

- id: old-town-alexandria
  name: Old Town Alexandria
  region: NOVA
  aliases: [Old Town, Alexandria, King Street, Carlyle, Eisenhower]

- id: del-ray
  name: Del Ray & Arlandria
  region: NOVA
  aliases: [Del Ray, Arlandria, Potomac Yard]

- id: west-end-alexandria
  name: West End Alexandria
  region: NOVA
  aliases: [Alexandria West, Landmark, Mark Center, Seminary]

- id: clarendon
  name: Clarendon & Courthouse
  region: NOVA
  aliases: [Clarendon, Courthouse, Rosslyn]

- id: ballston
  name: Ballston & Virginia Square
  region: NOVA
  aliases: [Ballston, Virginia Square]

- id: crystal-city
  name: Crystal City & Pentagon City
  region: NOVA
  aliases: [Crystal City, Pentagon City, National Landing]

- id: shirlington
  name: Shirlington
  region: NOVA
  aliases: [Village at Shirlington, Four Mile Run, Green Valley, Fairlington]

- id: columbia-pike
  name: Columbia Pike
  region: NOVA
  aliases: [The Pike, Penrose, Arlington Heights]

- id: falls-church
  name: Falls Church
  region: NOVA
  aliases: [The Little City, East Falls Church, Seven Corners]

- id: mosaic-merrifield
  name: Mosaic & Merrifield
  region: NOVA
  aliases: [Mosaic District, Mosaic, Merrifield, Dunn Loring]

- id: mclean
  name: McLean
  region: NOVA
  aliases: [Mc Lean, Langley]

- id: tysons
  name: Tysons
  region: NOVA
  aliases: [Tysons Corner, Capital One Center]

- id: vienna
  name: Vienna & Wolf Trap
  region: NOVA
  aliases: [Vienna, Wolf Trap, Oakton]

- id: reston
  name: Reston
  region: NOVA
  aliases: [Reston Town Center, Lake Anne]

- id: herndon
  name: Herndon
  region: NOVA

- id: chantilly
  name: Chantilly
  region: NOVA
  aliases: [Dulles, Centreville]

- id: fairfax
  name: Fairfax
  region: NOVA
  aliases: [Fairfax City, Old Town Fairfax, George Mason, GMU]

- id: lorton
  name: Lorton & Occoquan
  region: NOVA
  aliases: [Lorton, Occoquan, Laurel Hill]

- id: mount-vernon
  name: Mount Vernon
  region: NOVA
  aliases: [Mt Vernon, Fort Belvoir, Woodlawn]

- id: leesburg
  name: Leesburg
  region: NOVA
  aliases: [Downtown Leesburg]

- id: ashburn
  name: Ashburn
  region: NOVA
  aliases: [One Loudoun, Sterling]

- id: western-loudoun
  name: Western Loudoun
  region: NOVA
  aliases: [Purcellville, Middleburg, Round Hill]

- id: manassas
  name: Manassas & Bristow
  region: NOVA
  aliases: [Manassas, Old Town Manassas, Bristow, Manassas Park]

- id: woodbridge-quantico
  name: Woodbridge & Quantico
  region: NOVA
  aliases: [Woodbridge, Dumfries, Triangle, Quantico]

- id: silver-spring
  name: Silver Spring
  region: MD
  aliases: [Downtown Silver Spring, DTSS, Forest Glen]

- id: takoma-park
  name: Takoma Park
  region: MD
  aliases: [Old Takoma, TKPK]

- id: bethesda
  name: Bethesda
  region: MD
  aliases: [Downtown Bethesda, Bethesda Row, Woodmont Triangle, Chevy Chase MD]

- id: glen-echo
  name: Glen Echo
  region: MD
  aliases: [Cabin John]

- id: north-bethesda
  name: North Bethesda
  region: MD
  aliases: [Grosvenor, Pike & Rose, White Flint, Strathmore]

- id: rockville
  name: Rockville
  region: MD
  aliases: [Rockville Town Square, Twinbrook]

- id: potomac
  name: Potomac
  region: MD
  aliases: [Travilah, Potomac Village]

- id: gaithersburg
  name: Gaithersburg
  region: MD
  aliases: [Kentlands, Rio]

- id: germantown
  name: Germantown
  region: MD
  aliases: [Germantown Town Center]

- id: olney
  name: Olney & Sandy Spring
  region: MD
  aliases: [Olney, Sandy Spring, Ashton]

- id: wheaton
  name: Wheaton & Kensington
  region: MD
  aliases: [Wheaton, Kensington, Glenmont]

- id: hyattsville
  name: Hyattsville
  region: MD
  aliases: [Arts District Hyattsville, Riverdale Park, Riverdale]

- id: mount-rainier
  name: Mount Rainier & Brentwood
  region: MD
  aliases: [Mount Rainier, Mt Rainier, Brentwood MD, North Brentwood, Gateway Arts District]

- id: college-park
  name: College Park
  region: MD
  aliases: [University of Maryland, UMD]

- id: greenbelt
  name: Greenbelt
  region: MD
  aliases: [Old Greenbelt, Roosevelt Center]

- id: laurel
  name: Laurel
  region: MD
  aliases: [South Laurel, Montpelier]

- id: bowie
  name: Bowie
  region: MD

- id: landover-largo
  name: Landover & Largo
  region: MD
  aliases: [Landover, Largo, Cheverly, Bladensburg]

- id: national-harbor
  name: National Harbor & Fort Washington
  region: MD
  aliases: [National Harbor, Oxon Hill, Fort Washington]

- id: columbia
  name: Columbia
  region: MD
  aliases: [Downtown Columbia, Merriweather District]
