# Where events happen. The format is in docs/catalog.md, and the credits in README.md here.

- id: national-gallery-of-art
  name: National Gallery of Art
  kind: museum
  neighborhood: national-mall
  address: 6th St & Constitution Ave NW, Washington, DC 20565
  lat: 38.89131
  lon: -77.01989
  website: https://www.nga.gov/
  aliases:
    [
      NGA,
      National Gallery,
      National Gallery of Art West Building,
      National Gallery of Art East Building,
      East Building Auditorium,
      West Garden Court,
      National Gallery of Art Sculpture Garden,
    ]

- id: hirshhorn-museum-and-sculpture-garden
  name: Hirshhorn Museum and Sculpture Garden
  kind: museum
  neighborhood: national-mall
  address: Independence Ave & 7th St SW, Washington, DC 20560
  lat: 38.88844
  lon: -77.02295
  website: https://hirshhorn.si.edu/
  aliases: [Hirshhorn, Hirshhorn Museum, Ring Auditorium]
  tags: [contemporary-art]

- id: national-museum-of-asian-art
  name: National Museum of Asian Art
  kind: museum
  neighborhood: national-mall
  address: 1050 Independence Ave SW, Washington, DC 20560
  lat: 38.88797
  lon: -77.02645
  website: https://asia.si.edu/
  aliases:
    [
      NMAA,
      Asian Art Museum,
      Freer Gallery of Art,
      Arthur M. Sackler Gallery,
      Freer and Sackler Galleries,
      Meyer Auditorium,
      Freer Gallery,
      Sackler Gallery,
    ]
  tags: [asian-art]

- id: national-museum-of-african-art
  name: National Museum of African Art
  kind: museum
  neighborhood: national-mall
  address: 950 Independence Ave SW, Washington, DC 20560
  lat: 38.88796
  lon: -77.02551
  website: https://africa.si.edu/
  aliases: [African Art Museum, NMAfA]
  tags: [african-art]

- id: national-museum-of-african-american-history-and-culture
  name: National Museum of African American History and Culture
  kind: museum
  neighborhood: national-mall
  address: 1400 Constitution Ave NW, Washington, DC 20560
  lat: 38.8912
  lon: -77.03272
  website: https://nmaahc.si.edu/
  aliases: [NMAAHC, African American History and Culture Museum, Oprah Winfrey Theater]
  tags: [black-history]

- id: national-museum-of-american-history
  name: National Museum of American History
  kind: museum
  neighborhood: national-mall
  address: 1300 Constitution Ave NW, Washington, DC 20560
  lat: 38.89123
  lon: -77.03005
  website: https://americanhistory.si.edu/
  aliases: [NMAH, American History Museum, Warner Bros. Theater]
  tags: [american-history]

- id: national-museum-of-natural-history
  name: National Museum of Natural History
  kind: museum
  neighborhood: national-mall
  address: 10th St & Constitution Ave NW, Washington, DC 20560
  lat: 38.89122
  lon: -77.02592
  website: https://naturalhistory.si.edu/
  aliases: [NMNH, Natural History Museum, Baird Auditorium]
  tags: [science]

- id: national-museum-of-the-american-indian
  name: National Museum of the American Indian
  kind: museum
  neighborhood: national-mall
  address: 4th St & Independence Ave SW, Washington, DC 20560
  lat: 38.88827
  lon: -77.01673
  website: https://americanindian.si.edu/
  aliases: [NMAI, American Indian Museum, American Indian Museum DC, Rasmuson Theater]
  tags: [indigenous]

- id: national-air-and-space-museum
  name: National Air and Space Museum
  kind: museum
  neighborhood: national-mall
  address: 650 Jefferson Dr SW, Washington, DC 20560
  lat: 38.88816
  lon: -77.0198
  website: https://airandspace.si.edu/
  aliases: [NASM, Air and Space Museum, Lockheed Martin IMAX Theater]
  tags: [aviation, space]

- id: smithsonian-associates
  name: Smithsonian Associates
  kind: talks
  neighborhood: national-mall
  address: 1100 Jefferson Dr SW, Washington, DC 20560
  lat: 38.88857
  lon: -77.02688
  website: https://smithsonianassociates.org/
  aliases:
    [
      S. Dillon Ripley Center,
      Ripley Center,
      Discovery Theater,
      Smithsonian Associates Discovery Theater,
    ]

- id: united-states-holocaust-memorial-museum
  name: United States Holocaust Memorial Museum
  kind: museum
  neighborhood: national-mall
  address: 100 Raoul Wallenberg Pl SW, Washington, DC 20024
  lat: 38.88669
  lon: -77.03269
  website: https://www.ushmm.org/
  aliases: [USHMM, Holocaust Museum, US Holocaust Memorial Museum]
  tags: [holocaust]

- id: national-archives-museum
  name: National Archives Museum
  kind: museum
  neighborhood: national-mall
  address: 701 Constitution Ave NW, Washington, DC 20408
  lat: 38.89285
  lon: -77.02286
  website: https://visit.archives.gov/
  aliases: [National Archives, William G. McGowan Theater]

- id: united-states-botanic-garden
  name: United States Botanic Garden
  kind: museum
  neighborhood: national-mall
  address: 100 Maryland Ave SW, Washington, DC 20001
  lat: 38.88823
  lon: -77.01286
  website: https://www.usbg.gov/
  aliases: [US Botanic Garden, U.S. Botanic Garden, USBG]

- id: smithsonian-american-art-museum
  name: Smithsonian American Art Museum
  kind: museum
  neighborhood: penn-quarter
  address: 8th St & G St NW, Washington, DC 20004
  lat: 38.89816
  lon: -77.02296
  website: https://americanart.si.edu/
  aliases: [SAAM, American Art Museum, McEvoy Auditorium, Luce Foundation Center, Kogod Courtyard]

- id: national-portrait-gallery
  name: National Portrait Gallery
  kind: museum
  neighborhood: penn-quarter
  address: 8th St & G St NW, Washington, DC 20001
  lat: 38.89816
  lon: -77.02296
  website: https://npg.si.edu/
  aliases: [NPG, Portrait Gallery, Smithsonian National Portrait Gallery]
  tags: [portraiture]

- id: national-building-museum
  name: National Building Museum
  kind: museum
  neighborhood: penn-quarter
  address: 401 F St NW, Washington, DC 20001
  lat: 38.89776
  lon: -77.01755
  website: https://nbm.org/
  aliases: [NBM, Building Museum]
  tags: [architecture]

- id: capital-jewish-museum
  name: Capital Jewish Museum
  kind: museum
  neighborhood: penn-quarter
  address: 575 3rd St NW, Washington, DC 20001
  lat: 38.897
  lon: -77.0149
  website: https://capitaljewishmuseum.org/
  aliases: [Lillian and Albert Small Capital Jewish Museum]

- id: shakespeare-theatre-company-harman-hall
  name: 'Shakespeare Theatre Company: Harman Hall'
  kind: theater
  neighborhood: penn-quarter
  address: 610 F St NW, Washington, DC 20004
  lat: 38.89713
  lon: -77.02035
  website: https://www.shakespearetheatre.org/
  aliases:
    [Harman Hall, Sidney Harman Hall, Shakespeare Theatre Company, STC, Harman Center for the Arts]

- id: shakespeare-theatre-company-klein-theatre
  name: 'Shakespeare Theatre Company: Klein Theatre'
  kind: theater
  neighborhood: penn-quarter
  address: 450 7th St NW, Washington, DC 20004
  lat: 38.89581
  lon: -77.02218
  website: https://www.shakespearetheatre.org/
  aliases: [Klein Theatre, Michael R. Klein Theatre, Lansburgh Theatre]

- id: woolly-mammoth-theatre-company
  name: Woolly Mammoth Theatre Company
  kind: theater
  neighborhood: penn-quarter
  address: 641 D St NW, Washington, DC 20004
  lat: 38.89499
  lon: -77.02145
  website: https://www.woollymammoth.net/
  aliases: [Woolly Mammoth, Woolly Mammoth Theatre]

- id: fords-theatre
  name: Ford's Theatre
  kind: theater
  neighborhood: penn-quarter
  address: 511 10th St NW, Washington, DC 20004
  lat: 38.89659
  lon: -77.0258
  website: https://fords.org/
  aliases: [Fords Theatre, Ford's Theater, Ford's Theatre Society]

- id: capital-one-arena
  name: Capital One Arena
  kind: music
  neighborhood: penn-quarter
  address: 601 F St NW, Washington, DC 20004
  lat: 38.89795
  lon: -77.02096
  website: https://www.capitalonearena.com/
  aliases: [Verizon Center]
  externalIds: [KovZpaKuJe]

- id: sixth-and-i
  name: Sixth & I
  kind: talks
  neighborhood: penn-quarter
  address: 600 I St NW, Washington, DC 20001
  lat: 38.90065
  lon: -77.02017
  website: https://www.sixthandi.org/
  aliases: [Sixth and I, Sixth & I Historic Synagogue, Sixth & I Synagogue, 6th & I]

- id: martin-luther-king-jr-memorial-library
  name: Martin Luther King Jr. Memorial Library
  kind: talks
  neighborhood: penn-quarter
  address: 901 G St NW, Washington, DC 20001
  lat: 38.8987
  lon: -77.02477
  website: https://www.dclibrary.org/
  aliases:
    [MLK Library, MLK Memorial Library, Martin Luther King Jr. Memorial Library - Central Library]

- id: johns-hopkins-university-bloomberg-center
  name: Johns Hopkins University Bloomberg Center
  kind: talks
  neighborhood: penn-quarter
  address: 555 Pennsylvania Ave NW, Washington, DC 20001
  lat: 38.89313
  lon: -77.01935
  website: https://hub.jhu.edu/bloomberg-center
  aliases: [Hopkins Bloomberg Center, JHU Bloomberg Center, Irene and Richard Frary Gallery]

- id: regal-gallery-place
  name: Regal Gallery Place
  kind: cinema
  neighborhood: penn-quarter
  address: 701 7th St NW, Washington, DC 20001
  lat: 38.8988
  lon: -77.02107
  website: https://www.regmovies.com/theatres/regal-gallery-place-4dx-1551
  aliases: [Regal Gallery Place & 4DX]

- id: touchstone-gallery
  name: Touchstone Gallery
  kind: gallery
  neighborhood: penn-quarter
  address: 901 New York Ave NW, Washington, DC 20001
  lat: 38.902
  lon: -77.025
  website: https://www.touchstonegallery.com/

- id: busboys-and-poets-450k
  name: Busboys and Poets 450K
  kind: talks
  neighborhood: penn-quarter
  address: 450 K St NW, Washington, DC 20001
  lat: 38.9023
  lon: -77.0176
  website: https://www.busboysandpoets.com/

- id: national-museum-of-women-in-the-arts
  name: National Museum of Women in the Arts
  kind: museum
  neighborhood: downtown
  address: 1250 New York Ave NW, Washington, DC 20005
  lat: 38.90006
  lon: -77.02916
  website: https://nmwa.org/
  aliases: [NMWA, Women in the Arts Museum]
  tags: [women]

- id: renwick-gallery
  name: Renwick Gallery
  kind: museum
  neighborhood: downtown
  address: 1661 Pennsylvania Ave NW, Washington, DC 20006
  lat: 38.89913
  lon: -77.03908
  website: https://americanart.si.edu/visit/renwick
  aliases: [Renwick, Renwick Gallery of the Smithsonian American Art Museum]

- id: planet-word
  name: Planet Word
  kind: museum
  neighborhood: downtown
  address: 925 13th St NW, Washington, DC 20005
  lat: 38.90233
  lon: -77.02912
  website: https://planetwordmuseum.org/
  aliases: [Planet Word Museum, Friedman Family Auditorium]
  tags: [language]

- id: national-geographic-museum-of-exploration
  name: National Geographic Museum of Exploration
  kind: museum
  neighborhood: downtown
  address: 1600 M St NW, Washington, DC 20036
  lat: 38.9052
  lon: -77.03816
  website: https://moe.nationalgeographic.org/
  aliases: [National Geographic Museum, National Geographic, Grosvenor Auditorium]

- id: milken-center-for-advancing-the-american-dream
  name: Milken Center for Advancing the American Dream
  kind: museum
  neighborhood: downtown
  address: 1503 Pennsylvania Ave NW, Washington, DC 20005
  lat: 38.8991
  lon: -77.03416
  website: https://www.mcaad.org/
  aliases: [MCAAD, Milken Center]

- id: idb-artlac-gallery
  name: IDB ArtLAC Gallery
  kind: gallery
  neighborhood: downtown
  address: 1300 New York Ave NW, Washington, DC 20577
  lat: 38.89941
  lon: -77.03053
  website: https://www.iadb.org/en/who-we-are/topics/art-and-culture
  aliases: [IDB Cultural Center, Inter-American Development Bank Cultural Center]

- id: national-theatre
  name: National Theatre
  kind: theater
  neighborhood: downtown
  address: 1321 Pennsylvania Ave NW, Washington, DC 20004
  lat: 38.89642
  lon: -77.03047
  website: https://www.thenationaldc.com/
  aliases: [The National Theatre, National Theatre DC, Broadway at The National]

- id: warner-theatre
  name: Warner Theatre
  kind: music
  neighborhood: downtown
  address: 513 13th St NW, Washington, DC 20004
  lat: 38.89649
  lon: -77.02935
  website: https://www.warnertheatredc.com/
  aliases: [The Warner Theatre, Warner Theater, Warner Theatre DC]
  externalIds: [KovZpZAJv7aA]

- id: hamilton-live
  name: The Hamilton Live
  kind: music
  neighborhood: downtown
  address: 600 14th St NW, Washington, DC 20005
  lat: 38.89769
  lon: -77.03228
  website: https://live.thehamiltondc.com/
  aliases: [The Hamilton, Hamilton Live]

- id: dc-improv
  name: DC Improv
  kind: comedy
  neighborhood: downtown
  address: 1140 Connecticut Ave NW, Washington, DC 20036
  lat: 38.905
  lon: -77.04114
  website: https://www.dcimprov.com/
  aliases: [DC Improv Comedy Club, The DC Improv, DC Improv Lounge, DC Improv Main Showroom]
  tags: [stand-up]

- id: eaton-dc
  name: Eaton DC
  kind: arts-center
  neighborhood: downtown
  address: 1201 K St NW, Washington, DC 20005
  lat: 38.90292
  lon: -77.02847
  website: https://www.eatonworkshop.com/
  aliases: [Eaton Workshop, Eaton Cinema, Eaton Hotel]

- id: sultan-qaboos-cultural-center
  name: Sultan Qaboos Cultural Center
  kind: talks
  neighborhood: downtown
  address: 1100 16th St NW, Washington, DC 20036
  lat: 38.90393
  lon: -77.03695
  website: https://www.sqcc.org/
  aliases: [SQCC]

- id: church-of-the-epiphany
  name: Church of the Epiphany
  kind: music
  neighborhood: downtown
  address: 1317 G St NW, Washington, DC 20005
  lat: 38.8986
  lon: -77.0304
  website: https://epiphanydc.org/
  tags: [classical]

- id: japan-information-and-culture-center
  name: Japan Information & Culture Center
  kind: arts-center
  neighborhood: downtown
  address: 1150 18th St NW, Washington, DC 20036
  lat: 38.9049
  lon: -77.042
  website: https://www.eventbrite.com/o/10807307274
  aliases: [JICC]

- id: kennedy-center
  name: The Kennedy Center
  kind: arts-center
  neighborhood: foggy-bottom
  address: 2700 F St NW, Washington, DC 20566
  lat: 38.89592
  lon: -77.05572
  website: https://www.kennedy-center.org/
  aliases:
    [
      Kennedy Center,
      John F. Kennedy Center for the Performing Arts,
      Trump Kennedy Center,
      Kennedy Center Concert Hall,
      Kennedy Center Opera House,
      Eisenhower Theater,
      Millennium Stage,
      The REACH,
      Justice Forum,
      Kennedy Center Terrace Theater,
      Kennedy Center Theater Lab,
      Kennedy Center Eisenhower Theater,
      Kennedy Center Family Theater,
    ]
  externalIds: [ZFr9jZak17, KovZpZA1JAFA]

- id: lisner-auditorium
  name: Lisner Auditorium
  kind: music
  neighborhood: foggy-bottom
  address: 730 21st St NW, Washington, DC 20052
  lat: 38.89931
  lon: -77.04691
  website: https://lisner.gwu.edu/
  aliases: [GW Lisner Auditorium, GWU Lisner Auditorium, Lisner]
  externalIds: [KovZpZAa1eEA]

- id: dar-constitution-hall
  name: DAR Constitution Hall
  kind: music
  neighborhood: foggy-bottom
  address: 1776 D St NW, Washington, DC 20006
  lat: 38.89397
  lon: -77.04
  website: https://www.dar.org/constitution-hall
  aliases: [Constitution Hall]
  externalIds: [KovZpaKdYe]

- id: george-washington-university-museum-and-the-textile-museum
  name: The George Washington University Museum and The Textile Museum
  kind: museum
  neighborhood: foggy-bottom
  address: 701 21st St NW, Washington, DC 20052
  lat: 38.8986
  lon: -77.0463
  website: https://museum.gwu.edu/
  aliases: [The Textile Museum, GW Museum]

- id: art-museum-of-the-americas
  name: Art Museum of the Americas
  kind: museum
  neighborhood: foggy-bottom
  address: 201 18th St NW, Washington, DC 20006
  lat: 38.8928
  lon: -77.04147
  website: https://museum.oas.org/
  aliases: [AMA, OAS Art Museum of the Americas]

- id: luther-w-brady-art-gallery
  name: Luther W. Brady Art Gallery
  kind: gallery
  neighborhood: foggy-bottom
  address: 500 17th St NW, Washington, DC 20006
  lat: 38.89585
  lon: -77.03974
  website: https://bradygallery.gwu.edu/
  aliases: [Brady Art Gallery, Corcoran Flagg Building]

- id: arts-club-of-washington
  name: Arts Club of Washington
  kind: gallery
  neighborhood: foggy-bottom
  address: 2017 I St NW, Washington, DC 20006
  lat: 38.90158
  lon: -77.04573
  website: https://artsclubofwashington.org/
  aliases: [James Monroe House]

- id: cultural-programs-of-the-national-academy-of-sciences
  name: Cultural Programs of the National Academy of Sciences
  kind: talks
  neighborhood: foggy-bottom
  address: 2101 Constitution Ave NW, Washington, DC 20418
  lat: 38.89297
  lon: -77.04764
  website: https://www.cpnas.org/
  aliases: [CPNAS, National Academy of Sciences, NAS Building, Fred Kavli Auditorium]

- id: blues-alley
  name: Blues Alley
  kind: music
  neighborhood: georgetown
  address: 1073 Wisconsin Ave NW, Washington, DC 20007
  lat: 38.90469
  lon: -77.06256
  website: https://www.bluesalley.com/
  aliases: [Blues Alley Jazz, Blues Alley Club, Blues Alley Jazz Supper Club]
  tags: [jazz]

- id: dumbarton-oaks
  name: Dumbarton Oaks
  kind: museum
  neighborhood: georgetown
  address: 1703 32nd St NW, Washington, DC 20007
  lat: 38.91414
  lon: -77.06405
  website: https://www.doaks.org/
  aliases: [Dumbarton Oaks Museum, Dumbarton Oaks Research Library and Collection]

- id: tudor-place
  name: Tudor Place
  kind: museum
  neighborhood: georgetown
  address: 1644 31st St NW, Washington, DC 20007
  lat: 38.91149
  lon: -77.06299
  website: https://tudorplace.org/
  aliases: [Tudor Place Historic House & Garden]

- id: dumbarton-concerts
  name: Dumbarton Concerts
  kind: music
  neighborhood: georgetown
  address: 3133 Dumbarton St NW, Washington, DC 20007
  lat: 38.9079
  lon: -77.06253
  website: https://www.dumbartonconcerts.org/
  aliases: [Historic Dumbarton Church, Dumbarton United Methodist Church]
  tags: [chamber-music]

- id: georgetown-university-art-galleries
  name: Georgetown University Art Galleries
  kind: gallery
  neighborhood: georgetown
  address: 3535 Prospect St NW, Washington, DC 20007
  lat: 38.9061
  lon: -77.0699
  website: https://guartgalleries.org/
  aliases: [de la Cruz Art Gallery, Maria & Alberto de la Cruz Art Gallery, Spagnuolo Art Gallery]

- id: house-of-sweden
  name: House of Sweden
  kind: talks
  neighborhood: georgetown
  address: 2900 K St NW, Washington, DC 20007
  lat: 38.90199
  lon: -77.05864
  website: https://www.swedenabroad.se/en/embassies/usa-washington
  aliases: [Embassy of Sweden]

- id: la-maison-francaise
  name: La Maison Française
  kind: talks
  neighborhood: georgetown
  address: 4101 Reservoir Rd NW, Washington, DC 20007
  lat: 38.91411
  lon: -77.07869
  website: https://villa-albertine.org/
  aliases: [Embassy of France, French Embassy, Maison Francaise, Villa Albertine Washington DC]

- id: amc-georgetown-14
  name: AMC Georgetown 14
  kind: cinema
  neighborhood: georgetown
  address: 3111 K St NW, Washington, DC 20007
  lat: 38.90277
  lon: -77.06171
  website: https://www.amctheatres.com/movie-theatres/washington-d-c/amc-georgetown-14
  aliases: [AMC Georgetown, AMC Loews Georgetown 14]

- id: calloway-fine-art
  name: Calloway Fine Art & Consulting
  kind: gallery
  neighborhood: georgetown
  address: 1643 Wisconsin Ave NW, Washington, DC 20007
  lat: 38.9117
  lon: -77.0657
  website: https://www.callowayart.com/

- id: phillips-collection
  name: The Phillips Collection
  kind: museum
  neighborhood: dupont-circle
  address: 1600 21st St NW, Washington, DC 20009
  lat: 38.91151
  lon: -77.04685
  website: https://www.phillipscollection.org/
  aliases: [Phillips Collection, The Phillips, Phillips Music Room]

- id: iaa-at-hillyer
  name: IA&A at Hillyer
  kind: gallery
  neighborhood: dupont-circle
  address: 9 Hillyer Ct NW, Washington, DC 20008
  lat: 38.91222
  lon: -77.04731
  website: https://athillyer.org/
  aliases: [Hillyer Art Space, International Arts & Artists at Hillyer]

- id: dupont-underground
  name: Dupont Underground
  kind: arts-center
  neighborhood: dupont-circle
  address: 19 Dupont Cir NW, Washington, DC 20036
  lat: 38.9104
  lon: -77.0432
  website: https://dupontunderground.org/
  aliases: [The Dupont Underground]

- id: keegan-theatre
  name: The Keegan Theatre
  kind: theater
  neighborhood: dupont-circle
  address: 1742 Church St NW, Washington, DC 20036
  lat: 38.91022
  lon: -77.03998
  website: https://keegantheatre.com/
  aliases: [Keegan Theatre, Keegan Theater, Andrew Keegan Theatre]

- id: theater-j
  name: Theater J
  kind: theater
  neighborhood: dupont-circle
  address: 1529 16th St NW, Washington, DC 20036
  lat: 38.91089
  lon: -77.03595
  website: https://theaterj.org/
  aliases:
    [Edlavitch DCJCC, EDCJCC, Aaron & Cecile Goldman Theater, Edlavitch DC Jewish Community Center]

- id: comedy-loft-of-dc
  name: The Comedy Loft of DC
  kind: comedy
  neighborhood: dupont-circle
  address: 1523 22nd St NW, Washington, DC 20037
  lat: 38.9103
  lon: -77.04848
  website: https://www.dccomedyloft.com/
  aliases: [DC Comedy Loft, Comedy Loft, DC Comedy Loft and Bier Baron Tavern, Bier Baron]
  tags: [stand-up]

- id: kramers
  name: Kramers
  kind: talks
  neighborhood: dupont-circle
  address: 1517 Connecticut Ave NW, Washington, DC 20036
  lat: 38.91083
  lon: -77.04382
  website: https://www.kramers.com/
  aliases: [Kramerbooks, Kramerbooks & Afterwords Cafe]
  tags: [books]

- id: heurich-house-museum
  name: Heurich House Museum
  kind: museum
  neighborhood: dupont-circle
  address: 1307 New Hampshire Ave NW, Washington, DC 20036
  lat: 38.90803
  lon: -77.04461
  website: https://heurichhouse.org/
  aliases: [Brewmaster's Castle, Heurich House]

- id: anderson-house
  name: Anderson House
  kind: museum
  neighborhood: dupont-circle
  address: 2118 Massachusetts Ave NW, Washington, DC 20008
  lat: 38.91072
  lon: -77.04772
  website: https://www.americanrevolutioninstitute.org/
  aliases: [American Revolution Institute, Society of the Cincinnati]

- id: o-museum-in-the-mansion
  name: O Museum in the Mansion
  kind: museum
  neighborhood: dupont-circle
  address: 2020 O St NW, Washington, DC 20036
  lat: 38.90839
  lon: -77.04593
  website: https://www.omuseum.org/
  aliases: [Mansion on O Street, O Street Museum]

- id: middle-east-institute-arts-and-culture-center
  name: Middle East Institute Arts and Culture Center
  kind: gallery
  neighborhood: dupont-circle
  address: 1763 N St NW, Washington, DC 20036
  lat: 38.9075
  lon: -77.0407
  website: https://www.mei.edu/arts-culture
  aliases: [MEI Art Gallery, Middle East Institute]

- id: tabard-inn
  name: Tabard Inn
  kind: music
  neighborhood: dupont-circle
  address: 1739 N St NW, Washington, DC 20036
  lat: 38.9075
  lon: -77.0402
  website: https://www.tabardinn.com/
  tags: [jazz]
  aliases: [Hotel Tabard Inn]

- id: korean-cultural-center-washington-dc
  name: Korean Cultural Center Washington, D.C.
  kind: talks
  neighborhood: embassy-row
  address: 2370 Massachusetts Ave NW, Washington, DC 20008
  lat: 38.9137
  lon: -77.0527
  website: https://washingtondc.korean-culture.org/
  aliases: [Korean Cultural Center, KCCDC]

- id: italian-cultural-institute-of-washington
  name: Italian Cultural Institute of Washington
  kind: talks
  neighborhood: embassy-row
  address: 3000 Whitehaven St NW, Washington, DC 20008
  lat: 38.91781
  lon: -77.06054
  website: https://iicwashington.esteri.it/
  aliases: [Embassy of Italy, Istituto Italiano di Cultura, IIC Washington]

- id: embassy-of-finland
  name: Embassy of Finland
  kind: talks
  neighborhood: embassy-row
  address: 3301 Massachusetts Ave NW, Washington, DC 20008
  lat: 38.92444
  lon: -77.06514
  website: https://finlandabroad.fi/web/usa
  aliases: [Finnish Embassy]

- id: alliance-francaise
  name: Alliance Française
  kind: arts-center
  neighborhood: embassy-row
  address: 2142 Wyoming Ave NW, Washington, DC 20008
  lat: 38.9173
  lon: -77.0483
  website: https://francedc.org/
  aliases: [Alliance Française of Washington]

- id: studio-theatre
  name: Studio Theatre
  kind: theater
  neighborhood: logan-circle
  address: 1501 14th St NW, Washington, DC 20005
  lat: 38.91004
  lon: -77.03166
  website: https://www.studiotheatre.org/
  aliases:
    [The Studio Theatre, Studio Theater, Mead Theatre, Milton Theatre, Victor Shargai Theatre]

- id: washington-improv-theater
  name: Washington Improv Theater
  kind: comedy
  neighborhood: logan-circle
  address: 1501 14th St NW, Washington, DC 20005
  lat: 38.91004
  lon: -77.03166
  website: https://witdc.org/
  aliases: [WIT, Washington Improv Theatre]
  tags: [improv]

- id: transformer
  name: Transformer
  kind: gallery
  neighborhood: logan-circle
  address: 1404 P St NW, Washington, DC 20005
  lat: 38.90951
  lon: -77.03234
  website: https://www.transformerdc.org/
  aliases: [Transformer DC, Transformer Gallery]

- id: goethe-institut-washington
  name: Goethe-Institut Washington
  kind: talks
  neighborhood: logan-circle
  address: 1377 R St NW, Washington, DC 20009
  lat: 38.9128
  lon: -77.0314
  website: https://www.goethe.de/ins/us/en/sta/wsh.html
  aliases: [Goethe Institut, Goethe-Institut]

- id: liszt-institute-washington
  name: Liszt Institute Washington
  kind: talks
  neighborhood: logan-circle
  address: 1500 Rhode Island Ave NW, Washington, DC 20005
  lat: 38.90746
  lon: -77.03505
  website: https://culture.hu/us/washington
  aliases: [Hungarian Cultural Center, Embassy of Hungary]

- id: 930-club
  name: 9:30 Club
  kind: music
  neighborhood: u-street
  address: 815 V St NW, Washington, DC 20001
  lat: 38.91802
  lon: -77.02364
  website: https://www.930.com/
  aliases: [930 Club, The 9:30 Club, 9:30, Nightclub 9:30]
  externalIds: [KovZpZA7knFA]

- id: atlantis
  name: The Atlantis
  kind: music
  neighborhood: u-street
  address: 2047 9th St NW, Washington, DC 20001
  lat: 38.91814
  lon: -77.02364
  website: https://theatlantis.com/
  aliases: [Atlantis, The Atlantis DC]
  externalIds: [KovZ917AinI]

- id: black-cat
  name: Black Cat
  kind: music
  neighborhood: u-street
  address: 1811 14th St NW, Washington, DC 20009
  lat: 38.91458
  lon: -77.03155
  website: https://www.blackcatdc.com/
  aliases: [The Black Cat, Black Cat DC, Black Cat (Mainstage), Black Cat Red Room]

- id: lincoln-theatre
  name: Lincoln Theatre
  kind: music
  neighborhood: u-street
  address: 1215 U St NW, Washington, DC 20009
  lat: 38.91741
  lon: -77.02899
  website: https://www.thelincolndc.com/
  aliases: [The Lincoln Theatre, Lincoln Theater, Lincoln Theatre DC]
  externalIds: [KovZpZAFk6EA]

- id: dc9
  name: DC9
  kind: music
  neighborhood: u-street
  address: 1940 9th St NW, Washington, DC 20001
  lat: 38.91672
  lon: -77.02423
  website: https://dc9.club/
  aliases: [DC9 Nightclub, DC 9]

- id: jojo-restaurant-and-bar
  name: JoJo Restaurant and Bar
  kind: music
  neighborhood: u-street
  address: 1518 U St NW, Washington, DC 20009
  lat: 38.91685
  lon: -77.03539
  website: https://www.jojodc.com/
  aliases: [JoJo, JoJo's]
  tags: [jazz]

- id: busboys-and-poets-14th-and-v
  name: Busboys and Poets 14th & V
  kind: talks
  neighborhood: u-street
  address: 2021 14th St NW, Washington, DC 20009
  lat: 38.91787
  lon: -77.03168
  website: https://www.busboysandpoets.com/
  aliases: [Busboys and Poets 14th and V, Busboys and Poets - 14th & V, Langston Room]

- id: hamiltonian-artists
  name: Hamiltonian Artists
  kind: gallery
  neighborhood: u-street
  address: 1353 U St NW, Washington, DC 20009
  lat: 38.91733
  lon: -77.03119
  website: https://hamiltonianartists.org/
  aliases: [Hamiltonian Gallery, Hamiltonian]

- id: joan-hisaoka-healing-arts-gallery
  name: Joan Hisaoka Healing Arts Gallery
  kind: gallery
  neighborhood: u-street
  address: 1632 U St NW, Washington, DC 20009
  lat: 38.91681
  lon: -77.03812
  website: https://smithcenter.org/art-gallery
  aliases: [Smith Center for Healing and the Arts]

- id: bonne-vie-cafe
  name: Bonne Vie Cafe & Bistro
  kind: music
  neighborhood: u-street
  address: 1604 U St NW, Washington, DC 20009
  lat: 38.91702
  lon: -77.03687
  website: https://www.capitalbop.com/dcjazzcalendar/
  aliases: [Bonne Vie Cafe]
  tags: [jazz]

- id: room-808
  name: Room 808
  kind: comedy
  neighborhood: petworth
  address: 808 Upshur St NW, Washington, DC 20011
  lat: 38.9418
  lon: -77.024
  website: https://www.room808dc.com/
  aliases: [Room 808 DC]
  tags: [stand-up]

- id: howard-theatre
  name: The Howard Theatre
  kind: music
  neighborhood: shaw
  address: 620 T St NW, Washington, DC 20001
  lat: 38.91535
  lon: -77.0211
  website: https://thehowardtheatre.com/
  aliases: [Howard Theatre, The Howard, Howard Theater]
  externalIds: [KovZpZAFavlA, rZ7HnEZ17aM4f, ZFr9jZaaeF]

- id: flash
  name: Flash
  kind: music
  neighborhood: shaw
  address: 645 Florida Ave NW, Washington, DC 20001
  lat: 38.91627
  lon: -77.02142
  website: https://www.flashdc.com/
  aliases: [Flash DC, Flash Nightclub]
  tags: [electronic]

- id: howard-university-gallery-of-art
  name: Howard University Gallery of Art
  kind: gallery
  neighborhood: shaw
  address: 2455 6th St NW, Washington, DC 20059
  lat: 38.92445
  lon: -77.02147
  website: https://finearts.howard.edu/gallery-art
  aliases: [Childers Hall, Lulu Vere Childers Hall]

- id: dc-history-center
  name: DC History Center
  kind: museum
  neighborhood: shaw
  address: 801 K St NW, Washington, DC 20001
  lat: 38.90263
  lon: -77.02295
  website: https://dchistory.org/
  aliases: ['Historical Society of Washington, D.C.', Carnegie Library]

- id: sankofa-video-books-and-cafe
  name: Sankofa Video Books & Café
  kind: talks
  neighborhood: shaw
  address: 2714 Georgia Ave NW, Washington, DC 20001
  lat: 38.92557
  lon: -77.02309
  website: https://www.sankofa.com/
  aliases: [Sankofa, Sankofa Cafe]

- id: dc-arts-center
  name: DC Arts Center
  kind: arts-center
  neighborhood: adams-morgan
  address: 2438 18th St NW, Washington, DC 20009
  lat: 38.92162
  lon: -77.0427
  website: https://www.dcartscenter.org/
  aliases: [DCAC, District of Columbia Arts Center, Nano Gallery]

- id: madams-organ
  name: Madam's Organ
  kind: music
  neighborhood: adams-morgan
  address: 2461 18th St NW, Washington, DC 20009
  lat: 38.92203
  lon: -77.04218
  website: https://www.madamsorgan.com/
  aliases: [Madams Organ, Madam's Organ Blues Bar]

- id: bossa-bistro-lounge
  name: Bossa Bistro + Lounge
  kind: music
  neighborhood: adams-morgan
  address: 2463 18th St NW, Washington, DC 20009
  lat: 38.92209
  lon: -77.0422
  website: https://bossadc.com/
  aliases: [Bossa, Bossa Bistro, Bossa DC]

- id: lost-city-books
  name: Lost City Books
  kind: talks
  neighborhood: adams-morgan
  address: 2467 18th St NW, Washington, DC 20009
  lat: 38.9222
  lon: -77.0422
  website: https://lostcitybookstore.com/
  aliases: [Idle Time Books]
  tags: [books]

- id: meridian-international-center
  name: Meridian International Center
  kind: gallery
  neighborhood: adams-morgan
  address: 1630 Crescent Pl NW, Washington, DC 20009
  lat: 38.92023
  lon: -77.03818
  website: https://meridian.org/
  aliases: [Cafritz Galleries, White-Meyer House]

- id: green-island-cafe
  name: Green Island Cafe
  kind: music
  neighborhood: adams-morgan
  address: 2327 18th St NW, Washington, DC 20009
  lat: 38.9207
  lon: -77.0415
  website: https://www.capitalbop.com/dcjazzcalendar/
  tags: [jazz]

- id: gala-hispanic-theatre
  name: GALA Hispanic Theatre
  kind: theater
  neighborhood: columbia-heights
  address: 3333 14th St NW, Washington, DC 20010
  lat: 38.93093
  lon: -77.03244
  website: https://www.galatheatre.org/
  aliases: [GALA Theatre, Teatro GALA, Tivoli Theatre]

- id: mexican-cultural-institute
  name: Mexican Cultural Institute
  kind: talks
  neighborhood: columbia-heights
  address: 2829 16th St NW, Washington, DC 20009
  lat: 38.92555
  lon: -77.03604
  website: https://instituteofmexicodc.org/
  aliases: [Instituto Cultural de México, Mexican Cultural Institute of Washington DC]

- id: spain-arts-and-culture
  name: SPAIN arts & culture
  kind: talks
  neighborhood: columbia-heights
  address: 2801 16th St NW, Washington, DC 20009
  lat: 38.9253
  lon: -77.0361
  website: https://www.spainculture.us/
  aliases: [Former Residence of the Ambassadors of Spain, Cultural Office of the Embassy of Spain]

- id: wonderland-ballroom
  name: The Wonderland Ballroom
  kind: music
  neighborhood: columbia-heights
  address: 1101 Kenyon St NW, Washington, DC 20010
  lat: 38.9296
  lon: -77.0279
  website: http://www.thewonderlandballroom.com/

- id: st-vincent-wine
  name: St. Vincent Wine
  kind: music
  neighborhood: columbia-heights
  address: 3212 Georgia Ave NW, Washington, DC 20010
  lat: 38.93
  lon: -77.0238
  website: https://www.capitalbop.com/dcjazzcalendar/
  tags: [jazz]

- id: suns-cinema
  name: Suns Cinema
  kind: cinema
  neighborhood: mount-pleasant
  address: 3107 Mt Pleasant St NW, Washington, DC 20010
  lat: 38.92897
  lon: -77.03721
  website: https://sunscinema.com/
  aliases: [Suns]

- id: haydees
  name: Haydee's Restaurant
  kind: music
  neighborhood: mount-pleasant
  address: 3102 Mt Pleasant St NW, Washington, DC 20010
  lat: 38.9288
  lon: -77.0374
  website: https://www.capitalbop.com/dcjazzcalendar/
  aliases: [Haydee's]

- id: marx-cafe
  name: Marx Cafe
  kind: music
  neighborhood: mount-pleasant
  address: 3203 Mt Pleasant St NW, Washington, DC 20010
  lat: 38.9309
  lon: -77.0381
  website: https://www.capitalbop.com/dcjazzcalendar/

- id: dance-loft-on-14
  name: Dance Loft on 14
  kind: theater
  neighborhood: petworth
  address: 4618 14th St NW, Washington, DC 20011
  lat: 38.94674
  lon: -77.03299
  website: https://www.danceloft14.org/
  aliases: [Dance Loft]

- id: president-lincolns-cottage
  name: President Lincoln's Cottage
  kind: museum
  neighborhood: petworth
  address: 140 Rock Creek Church Rd NW, Washington, DC 20011
  lat: 38.9417
  lon: -77.01177
  website: https://www.lincolncottage.org/
  aliases: [Lincoln's Cottage]

- id: rhizome-dc
  name: Rhizome DC
  kind: arts-center
  neighborhood: takoma-dc
  address: 6950 Maple St NW, Washington, DC 20012
  lat: 38.9755
  lon: -77.0154
  website: https://www.rhizomedc.org/
  aliases: [Rhizome]
  tags: [experimental]

- id: takoma-station-tavern
  name: Takoma Station Tavern
  kind: music
  neighborhood: takoma-dc
  address: 6914 4th St NW, Washington, DC 20012
  lat: 38.9742
  lon: -77.01833
  website: https://takomastation.com/
  aliases: [Takoma Station]
  tags: [jazz]

- id: busboys-and-poets-takoma
  name: Busboys and Poets Takoma
  kind: talks
  neighborhood: takoma-dc
  address: 235 Carroll St NW, Washington, DC 20012
  lat: 38.9754
  lon: -77.0157
  website: https://www.busboysandpoets.com/

- id: dance-place
  name: Dance Place
  kind: theater
  neighborhood: brookland
  address: 3225 8th St NE, Washington, DC 20017
  lat: 38.93036
  lon: -76.99456
  website: https://www.danceplace.org/
  aliases: [Cafritz Foundation Theater, Dance Place DC]
  tags: [dance]

- id: alamo-drafthouse-dc-bryant-street
  name: Alamo Drafthouse DC Bryant Street
  kind: cinema
  neighborhood: brookland
  address: 630 Rhode Island Ave NE, Washington, DC 20002
  lat: 38.92218
  lon: -76.99775
  website: https://drafthouse.com/dc-metro-area/theater/dc-bryant-street
  aliases: [Alamo Drafthouse DC, Alamo Bryant Street, DC Bryant Street]

- id: hartke-theatre
  name: Hartke Theatre
  kind: theater
  neighborhood: brookland
  address: 3801 Harewood Rd NE, Washington, DC 20017
  lat: 38.9378
  lon: -77.0022
  website: https://drama.catholic.edu/
  aliases: [Catholic University Hartke Theatre, Callan Theatre]

- id: busboys-and-poets-brookland
  name: Busboys and Poets Brookland
  kind: talks
  neighborhood: brookland
  address: 625 Monroe St NE, Washington, DC 20017
  lat: 38.9322
  lon: -76.9975
  website: https://www.busboysandpoets.com/

- id: songbyrd-music-house
  name: Songbyrd Music House
  kind: music
  neighborhood: noma-union-market
  address: 540 Penn St NE, Washington, DC 20002
  lat: 38.9102
  lon: -76.99643
  website: https://songbyrddc.com/
  aliases: [Songbyrd, Songbyrd DC, Songbyrd Cafe]

- id: angelika-pop-up-at-union-market
  name: Angelika Pop-Up at Union Market
  kind: cinema
  neighborhood: noma-union-market
  address: 550 Penn St NE, Washington, DC 20002
  lat: 38.91017
  lon: -76.9961
  website: https://angelikafilmcenter.com/popup
  aliases: [Angelika Pop-Up, Angelika Pop-Up Union Market]

- id: politics-and-prose-at-union-market
  name: Politics and Prose at Union Market
  kind: talks
  neighborhood: noma-union-market
  address: 1324 4th St NE, Washington, DC 20002
  lat: 38.9092
  lon: -76.9996
  website: https://politics-prose.com/
  aliases: [Politics & Prose Union Market, P&P Union Market]
  tags: [books]

- id: national-postal-museum
  name: National Postal Museum
  kind: museum
  neighborhood: noma-union-market
  address: 2 Massachusetts Ave NE, Washington, DC 20002
  lat: 38.89815
  lon: -77.00819
  website: https://postalmuseum.si.edu/
  aliases: [Postal Museum, Smithsonian National Postal Museum]

- id: linda-k-jordan-gallery
  name: Linda K. Jordan Gallery
  kind: gallery
  neighborhood: noma-union-market
  address: 800 Florida Ave NE, Washington, DC 20002
  lat: 38.90578
  lon: -76.99493
  website: https://gallaudet.edu/art-and-media-design/linda-k-jordan-gallery
  aliases: [Washburn Arts Center, Gallaudet University Jordan Gallery]

- id: byrdland
  name: Byrdland Records
  kind: music
  neighborhood: noma-union-market
  address: 1264 5th St NE, Washington, DC 20002
  lat: 38.90804
  lon: -76.99894
  website: https://dice.fm/venue/byrdland-wo3n
  aliases: [Byrdland]

- id: pocket
  name: The Pocket
  kind: music
  neighborhood: noma-union-market
  address: 1508 North Capitol St NW, Washington, DC 20002
  lat: 38.9102
  lon: -77.0093
  website: https://thepocket.7drumcity.com/
  aliases: [The Pocket at 7DrumCity, 7DrumCity]

- id: echostage
  name: Echostage
  kind: music
  neighborhood: ivy-city
  address: 2135 Queens Chapel Rd NE, Washington, DC 20018
  lat: 38.91991
  lon: -76.9724
  website: https://echostage.com/
  aliases: [Echo Stage]
  externalIds: [KovZpZAadt7A]
  tags: [electronic]

- id: culture-dc
  name: Culture DC
  kind: music
  neighborhood: ivy-city
  address: 2006 Fenwick St NE, Washington, DC 20002
  lat: 38.9152
  lon: -76.9862
  website: https://www.culturedc.com/
  aliases: [Culture]
  tags: [electronic]

- id: berhta
  name: BERHTA
  kind: music
  neighborhood: ivy-city
  address: 1237 W St NE, Washington, DC 20018
  lat: 38.91911
  lon: -76.98766
  website: https://dice.fm/venue/berhta-8emn5
  aliases: [Berhta DC]
  tags: [electronic]

- id: atlas-performing-arts-center
  name: Atlas Performing Arts Center
  kind: arts-center
  neighborhood: h-street
  address: 1333 H St NE, Washington, DC 20002
  lat: 38.89998
  lon: -76.98722
  website: https://www.atlasarts.org/
  aliases:
    [
      The Atlas,
      Lang Theatre,
      Sprenger Theatre,
      Mosaic Theater Company,
      Atlas Arts Center,
      Mosaic Theater Company of DC,
      Mosaic Theater,
    ]

- id: pie-shop
  name: Pie Shop
  kind: music
  neighborhood: h-street
  address: 1339 H St NE, Washington, DC 20002
  lat: 38.89993
  lon: -76.98692
  website: https://www.pieshopdc.com/
  aliases: [Pie Shop DC, The Pie Shop]

- id: solid-state-books
  name: Solid State Books
  kind: talks
  neighborhood: h-street
  address: 600 H St NE, Washington, DC 20002
  lat: 38.9004
  lon: -76.99815
  website: https://www.solidstatebooksdc.com/
  aliases: [Solid State Books H Street]
  tags: [books]

- id: library-of-congress
  name: Library of Congress
  kind: talks
  neighborhood: capitol-hill
  address: 10 1st St SE, Washington, DC 20540
  lat: 38.88867
  lon: -77.00512
  website: https://www.loc.gov/
  aliases:
    [
      LOC,
      Thomas Jefferson Building,
      Coolidge Auditorium,
      Mary Pickford Theater,
      James Madison Building,
      Whittall Pavilion,
    ]

- id: folger-shakespeare-library
  name: Folger Shakespeare Library
  kind: theater
  neighborhood: capitol-hill
  address: 201 East Capitol St SE, Washington, DC 20003
  lat: 38.88944
  lon: -77.00277
  website: https://www.folger.edu/
  aliases: [Folger, Folger Theatre, Folger Consort, The Folger]

- id: hill-center
  name: Hill Center
  kind: arts-center
  neighborhood: capitol-hill
  address: 921 Pennsylvania Ave SE, Washington, DC 20003
  lat: 38.88299
  lon: -76.99314
  website: https://www.hillcenterdc.org/
  aliases: [Hill Center at the Old Naval Hospital, Hill Center DC, Hill Center Galleries]

- id: miracle-theatre
  name: Miracle Theatre
  kind: arts-center
  neighborhood: capitol-hill
  address: 535 8th St SE, Washington, DC 20003
  lat: 38.88172
  lon: -76.99535
  website: https://themiracletheatre.com/
  aliases: [The Miracle Theatre, Miracle Theater]

- id: capitol-hill-arts-workshop
  name: Capitol Hill Arts Workshop
  kind: arts-center
  neighborhood: capitol-hill
  address: 545 7th St SE, Washington, DC 20003
  lat: 38.8815
  lon: -76.9964
  website: https://chaw.org/
  aliases: [CHAW]

- id: east-city-bookshop
  name: East City Bookshop
  kind: talks
  neighborhood: capitol-hill
  address: 645 Pennsylvania Ave SE, Washington, DC 20003
  lat: 38.88462
  lon: -76.9969
  website: https://www.eastcitybookshop.com/
  aliases: [East City Books]
  tags: [books]

- id: mr-henrys
  name: Mr. Henry's
  kind: music
  neighborhood: capitol-hill
  address: 601 Pennsylvania Ave SE, Washington, DC 20003
  lat: 38.88515
  lon: -76.99828
  website: https://mrhenrysdc.com/
  aliases: [Mr. Henry's Restaurant, Mr Henrys]
  tags: [jazz]

- id: capital-turnaround
  name: Capital Turnaround
  kind: music
  neighborhood: navy-yard
  address: 770 M St SE, Washington, DC 20003
  lat: 38.87701
  lon: -76.99558
  website: https://capitalturnaround.com/
  aliases: [The Capital Turnaround]

- id: nationals-park
  name: Nationals Park
  kind: music
  neighborhood: navy-yard
  address: 1500 South Capitol St SE, Washington, DC 20003
  lat: 38.87242
  lon: -77.00772
  website: https://www.mlb.com/nationals/ballpark
  aliases: [Nats Park]

- id: anthem
  name: The Anthem
  kind: music
  neighborhood: the-wharf
  address: 901 Wharf St SW, Washington, DC 20024
  lat: 38.87998
  lon: -77.02591
  website: https://theanthemdc.com/
  aliases: [Anthem, The Anthem DC]
  externalIds: [KovZ917A3Y7]

- id: union-stage
  name: Union Stage
  kind: music
  neighborhood: the-wharf
  address: 740 Water St SW, Washington, DC 20024
  lat: 38.8787
  lon: -77.02409
  website: https://www.unionstage.com/
  aliases: [Union Stage DC]
  externalIds: [KovZ917AQjV, Z7r9jZadfE]

- id: pearl-street-warehouse
  name: Pearl Street Warehouse
  kind: music
  neighborhood: the-wharf
  address: 33 Pearl St SW, Washington, DC 20024
  lat: 38.87876
  lon: -77.02405
  website: https://pearlstreetwarehouse.com/
  aliases: [Pearl Street]

- id: arena-stage
  name: Arena Stage
  kind: theater
  neighborhood: the-wharf
  address: 1101 6th St SW, Washington, DC 20024
  lat: 38.87713
  lon: -77.02036
  website: https://www.arenastage.org/
  aliases:
    [
      Arena Stage at the Mead Center for American Theater,
      Mead Center for American Theater,
      Fichandler Stage,
      Kreeger Theater,
      Kogod Cradle,
    ]

- id: politics-and-prose-at-the-wharf
  name: Politics and Prose at The Wharf
  kind: talks
  neighborhood: the-wharf
  address: 610 Water St SW, Washington, DC 20024
  lat: 38.877
  lon: -77.0222
  website: https://politics-prose.com/
  aliases: [Politics & Prose The Wharf, P&P Wharf]
  tags: [books]

- id: rubell-museum-dc
  name: Rubell Museum DC
  kind: museum
  neighborhood: the-wharf
  address: 65 I St SW, Washington, DC 20024
  lat: 38.87948
  lon: -77.0114
  website: https://rubellmuseum.org/
  aliases: [Rubell Museum, The Rubell]
  tags: [contemporary-art]

- id: international-spy-museum
  name: International Spy Museum
  kind: museum
  neighborhood: the-wharf
  address: 700 L'Enfant Plaza SW, Washington, DC 20024
  lat: 38.8839
  lon: -77.0255
  website: https://www.spymuseum.org/
  aliases: [Spy Museum, SPY]
  tags: [espionage]

- id: artechouse-dc
  name: ARTECHOUSE DC
  kind: gallery
  neighborhood: the-wharf
  address: 1238 Maryland Ave SW, Washington, DC 20024
  lat: 38.8841
  lon: -77.0292
  website: https://www.artechouse.com/
  aliases: [Artechouse]

- id: museum-of-the-bible
  name: Museum of the Bible
  kind: museum
  neighborhood: the-wharf
  address: 400 4th St SW, Washington, DC 20024
  lat: 38.88484
  lon: -77.01714
  website: https://www.museumofthebible.org/
  aliases: [World Stage Theater]

- id: westminster-presbyterian-church
  name: Westminster Presbyterian Church
  kind: music
  neighborhood: the-wharf
  address: 400 I St SW, Washington, DC 20024
  lat: 38.87903
  lon: -77.01821
  website: https://westminsterdc.org/
  aliases: [Jazz Night in Southwest, Jazz Night at Westminster, Blue Monday Blues]
  tags: [jazz]

- id: anacostia-community-museum
  name: Anacostia Community Museum
  kind: museum
  neighborhood: anacostia
  address: 1901 Fort Pl SE, Washington, DC 20020
  lat: 38.85658
  lon: -76.97678
  website: https://anacostia.si.edu/
  aliases: [Smithsonian Anacostia Community Museum]

- id: anacostia-arts-center
  name: Anacostia Arts Center
  kind: arts-center
  neighborhood: anacostia
  address: 1231 Marion Barry Ave SE, Washington, DC 20020
  lat: 38.86697
  lon: -76.98769
  website: https://www.anacostiaartscenter.com/
  aliases: [Anacostia Art Center]

- id: go-go-museum-and-cafe
  name: Go-Go Museum & Café
  kind: museum
  neighborhood: anacostia
  address: 1920 Martin Luther King Jr Ave SE, Washington, DC 20020
  lat: 38.86694
  lon: -76.98859
  website: https://www.gogomuseumcafe.com/
  aliases: [Go-Go Museum, GoGo Museum]
  tags: [go-go]

- id: busboys-and-poets-anacostia
  name: Busboys and Poets Anacostia
  kind: talks
  neighborhood: anacostia
  address: 2004 Martin Luther King Jr Ave SE, Washington, DC 20020
  lat: 38.86626
  lon: -76.98881
  website: https://www.busboysandpoets.com/
  aliases: [Busboys and Poets - Anacostia]

- id: thearc-theater
  name: THEARC Theater
  kind: arts-center
  neighborhood: congress-heights
  address: 1901 Mississippi Ave SE, Washington, DC 20020
  lat: 38.84356
  lon: -76.97532
  website: https://www.thearcdc.org/
  aliases: [THEARC, Town Hall Education Arts Recreation Campus, Phillips@THEARC]

- id: sycamore-and-oak
  name: Sycamore & Oak
  kind: arts-center
  neighborhood: congress-heights
  address: 1110 Oak Dr SE, Washington, DC 20032
  lat: 38.8455
  lon: -76.9915
  website: https://www.sycamoreandoak.com/

- id: dorothy-i-height-benning-library
  name: Dorothy I. Height/Benning Library
  kind: talks
  neighborhood: benning-deanwood
  address: 3935 Benning Rd NE, Washington, DC 20019
  lat: 38.89419
  lon: -76.94777
  website: https://www.dclibrary.org/
  aliases: [Benning Library, Benning (Dorothy I. Height) Neighborhood Library]

- id: washington-national-cathedral
  name: Washington National Cathedral
  kind: music
  neighborhood: cleveland-park
  address: 3101 Wisconsin Ave NW, Washington, DC 20016
  lat: 38.93052
  lon: -77.07088
  website: https://cathedral.org/
  aliases: [National Cathedral]

- id: cleveland-park-library
  name: Cleveland Park Library
  kind: talks
  neighborhood: cleveland-park
  address: 3310 Connecticut Ave NW, Washington, DC 20008
  lat: 38.93382
  lon: -77.05784
  website: https://www.dclibrary.org/
  aliases: [Cleveland Park Neighborhood Library]

- id: embassy-of-switzerland
  name: Embassy of Switzerland
  kind: arts-center
  neighborhood: cleveland-park
  address: 2900 Cathedral Ave NW, Washington, DC 20008
  lat: 38.9287
  lon: -77.0583
  website: https://www.eventbrite.com/o/embassy-of-switzerland-in-the-usa-29752613551
  aliases: [Swiss Embassy, Embassy of Switzerland in the United States of America]

- id: hillwood-estate-museum-and-gardens
  name: Hillwood Estate, Museum & Gardens
  kind: museum
  neighborhood: van-ness
  address: 4155 Linnean Ave NW, Washington, DC 20008
  lat: 38.94364
  lon: -77.05262
  website: https://hillwoodmuseum.org/
  aliases: [Hillwood, Hillwood Museum]

- id: austrian-cultural-forum-washington
  name: Austrian Cultural Forum Washington
  kind: talks
  neighborhood: van-ness
  address: 3524 International Ct NW, Washington, DC 20008
  lat: 38.9454
  lon: -77.06932
  website: https://www.acfdc.org/
  aliases: [Embassy of Austria, ACF Washington]

- id: embassy-of-the-netherlands
  name: Embassy of the Netherlands
  kind: arts-center
  neighborhood: van-ness
  address: 4200 Linnean Ave NW, Washington, DC 20008
  lat: 38.9432
  lon: -77.0567
  website: https://www.eventbrite.com/o/embassy-of-the-kingdom-of-the-netherlands-32846230335
  aliases: [Netherlands Embassy, Embassy of the Kingdom of the Netherlands]

- id: politics-and-prose
  name: Politics and Prose
  kind: talks
  neighborhood: chevy-chase-dc
  address: 5015 Connecticut Ave NW, Washington, DC 20008
  lat: 38.95547
  lon: -77.06965
  website: https://politics-prose.com/
  aliases:
    [Politics & Prose, Politics and Prose Bookstore, Politics and Prose at Conn Ave, P&P, Conn Ave]
  tags: [books]

- id: comet-ping-pong
  name: Comet Ping Pong
  kind: music
  neighborhood: chevy-chase-dc
  address: 5037 Connecticut Ave NW, Washington, DC 20008
  lat: 38.95595
  lon: -77.06997
  website: https://www.cometpingpong.com/
  aliases: [Comet]

- id: avalon-theatre
  name: Avalon Theatre
  kind: cinema
  neighborhood: chevy-chase-dc
  address: 5612 Connecticut Ave NW, Washington, DC 20015
  lat: 38.96528
  lon: -77.0763
  website: https://www.theavalon.org/
  aliases: [The Avalon, Avalon Theater, The Avalon Theatre]

- id: american-university-museum-at-the-katzen-arts-center
  name: American University Museum at the Katzen Arts Center
  kind: museum
  neighborhood: tenleytown
  address: 4400 Massachusetts Ave NW, Washington, DC 20016
  lat: 38.93909
  lon: -77.08842
  website: https://www.american.edu/cas/museum
  aliases: [Katzen Arts Center, AU Museum, American University Museum, Abramson Family Recital Hall]

- id: greenberg-theatre
  name: Greenberg Theatre
  kind: theater
  neighborhood: tenleytown
  address: 4200 Wisconsin Ave NW, Washington, DC 20016
  lat: 38.94357
  lon: -77.07781
  website: https://www.american.edu/arts
  aliases: [Harold and Sylvia Greenberg Theatre]

- id: kreeger-museum
  name: The Kreeger Museum
  kind: museum
  neighborhood: palisades
  address: 2401 Foxhall Rd NW, Washington, DC 20007
  lat: 38.92191
  lon: -77.08878
  website: https://www.kreegermuseum.org/
  aliases: [Kreeger Museum]

- id: palisades-hub
  name: Palisades Hub
  kind: music
  neighborhood: palisades
  address: 5200 Cathedral Ave NW, Washington, DC 20016
  lat: 38.92996
  lon: -77.10583
  website: https://www.palisadeshub.org/
  aliases: [The Palisades Hub]

- id: torpedo-factory-art-center
  name: Torpedo Factory Art Center
  kind: gallery
  neighborhood: old-town-alexandria
  address: 105 N Union St, Alexandria, VA 22314
  lat: 38.80481
  lon: -77.03982
  website: https://torpedofactory.org/
  aliases: [Torpedo Factory, Target Gallery, The Art League Gallery]

- id: athenaeum
  name: The Athenaeum
  kind: gallery
  neighborhood: old-town-alexandria
  address: 201 Prince St, Alexandria, VA 22314
  lat: 38.80335
  lon: -77.04183
  website: https://www.nvfaa.org/
  aliases: [Athenaeum Gallery, Northern Virginia Fine Arts Association]

- id: alexandria-history-museum-at-the-lyceum
  name: Alexandria History Museum at The Lyceum
  kind: museum
  neighborhood: old-town-alexandria
  address: 201 S Washington St, Alexandria, VA 22314
  lat: 38.80393
  lon: -77.0473
  website: https://www.alexandriava.gov/Lyceum
  aliases: [The Lyceum, Lyceum Alexandria]

- id: alexandria-black-history-museum
  name: Alexandria Black History Museum
  kind: museum
  neighborhood: old-town-alexandria
  address: 902 Wythe St, Alexandria, VA 22314
  lat: 38.81209
  lon: -77.04789
  website: https://www.alexandriava.gov/BlackHistory
  aliases: [Watson Reading Room]

- id: little-theatre-of-alexandria
  name: The Little Theatre of Alexandria
  kind: theater
  neighborhood: old-town-alexandria
  address: 600 Wolfe St, Alexandria, VA 22314
  lat: 38.8012
  lon: -77.0468
  website: https://www.thelittletheatre.com/
  aliases: [Little Theatre of Alexandria, LTA]

- id: george-washington-masonic-national-memorial
  name: George Washington Masonic National Memorial
  kind: museum
  neighborhood: old-town-alexandria
  address: 101 Callahan Dr, Alexandria, VA 22301
  lat: 38.8075
  lon: -77.066
  website: https://gwmemorial.org/
  aliases: [Masonic Memorial, GW Masonic Memorial]

- id: old-town-books
  name: Old Town Books
  kind: talks
  neighborhood: old-town-alexandria
  address: 130 S Royal St, Alexandria, VA 22314
  lat: 38.8038
  lon: -77.0437
  website: https://www.oldtownbooks.com/
  tags: [books]

- id: galactic-panther
  name: Galactic Panther
  kind: gallery
  neighborhood: old-town-alexandria
  address: 1303 King St, Alexandria, VA 22314
  lat: 38.806
  lon: -77.0538
  website: https://www.galacticpanther.com/
  aliases: [Galactic Panther Art Gallery]

- id: amc-hoffman-center-22
  name: AMC Hoffman Center 22
  kind: cinema
  neighborhood: old-town-alexandria
  address: 206 Swamp Fox Rd, Alexandria, VA 22314
  lat: 38.80237
  lon: -77.07047
  website: https://www.amctheatres.com/movie-theatres/washington-d-c/amc-hoffman-center-22
  aliases: [AMC Hoffman]

- id: laportas
  name: Laporta's
  kind: music
  neighborhood: old-town-alexandria
  address: 1600 Duke St, Alexandria, VA 22314
  lat: 38.80384
  lon: -77.05829
  website: https://www.capitalbop.com/dcjazzcalendar/
  aliases: [Laporta's Restaurant]
  tags: [jazz]

- id: principle-gallery
  name: Principle Gallery
  kind: gallery
  neighborhood: old-town-alexandria
  address: 208 King St, Alexandria, VA 22314
  lat: 38.8042
  lon: -77.0416
  website: https://www.principlegallery.com/

- id: christ-church-alexandria
  name: Christ Church Alexandria
  kind: music
  neighborhood: old-town-alexandria
  address: 118 N Washington St, Alexandria, VA 22314
  lat: 38.8063
  lon: -77.0475
  website: https://www.historicchristchurch.org/
  aliases: [Historic Christ Church]
  tags: [classical]

- id: lloyd-house
  name: Lloyd House
  kind: talks
  neighborhood: old-town-alexandria
  address: 220 N Washington St, Alexandria, VA 22314
  lat: 38.8074
  lon: -77.0468
  website: https://www.alexandriava.gov/Historic

- id: birchmere
  name: The Birchmere
  kind: music
  neighborhood: del-ray
  address: 3701 Mount Vernon Ave, Alexandria, VA 22305
  lat: 38.84015
  lon: -77.06106
  website: https://www.birchmere.com/
  aliases: [Birchmere, Birchmere Music Hall, The Birchmere Music Hall]
  externalIds: [KovZpa3rme]

- id: del-ray-artisans
  name: Del Ray Artisans
  kind: gallery
  neighborhood: del-ray
  address: 2704 Mount Vernon Ave, Alexandria, VA 22301
  lat: 38.8302
  lon: -77.0592
  website: https://delrayartisans.org/
  aliases: [Del Ray Artisans Gallery, Colasanto Center]

- id: rachel-m-schlesinger-concert-hall-and-arts-center
  name: Rachel M. Schlesinger Concert Hall and Arts Center
  kind: music
  neighborhood: west-end-alexandria
  address: 4915 East Campus Dr, Alexandria, VA 22311
  lat: 38.84
  lon: -77.1125
  website: https://www.nvcc.edu/student-life/arts/schlesinger-center
  aliases:
    [
      Schlesinger Concert Hall,
      Schlesinger Center,
      Rachel M. Schlesinger Concert Hall,
      Fisher Art Gallery,
    ]

- id: beatley-central-library
  name: Beatley Central Library
  kind: talks
  neighborhood: west-end-alexandria
  address: 5005 Duke St, Alexandria, VA 22304
  lat: 38.8138
  lon: -77.1167
  website: https://alexlibraryva.org/
  aliases: ['Charles E. Beatley, Jr. Central Library']

- id: galaxy-hut
  name: Galaxy Hut
  kind: music
  neighborhood: clarendon
  address: 2711 Wilson Blvd, Arlington, VA 22201
  lat: 38.8892
  lon: -77.0911
  website: https://www.galaxyhut.com/
  aliases: [The Galaxy Hut]

- id: renegade
  name: The Renegade
  kind: music
  neighborhood: clarendon
  address: 3100 Clarendon Blvd, Arlington, VA 22201
  lat: 38.88644
  lon: -77.0953
  website: https://renegadeva.com/
  aliases: [Renegade VA, Renegade Coffee and Kitchen]

- id: museum-of-contemporary-art-arlington
  name: Museum of Contemporary Art Arlington
  kind: museum
  neighborhood: ballston
  address: 3550 Wilson Blvd, Arlington, VA 22201
  lat: 38.88212
  lon: -77.10164
  website: https://mocaarlington.org/
  aliases: [MoCA Arlington, Arlington Arts Center]
  tags: [contemporary-art]

- id: mason-exhibitions-arlington
  name: Mason Exhibitions Arlington
  kind: gallery
  neighborhood: ballston
  address: 3601 Fairfax Dr, Arlington, VA 22201
  lat: 38.884
  lon: -77.1035
  website: https://www.masonexhibitions.org/
  aliases: [Mason Exhibitions at Virginia Square]

- id: arlington-central-library
  name: Arlington Central Library
  kind: talks
  neighborhood: ballston
  address: 1015 N Quincy St, Arlington, VA 22201
  lat: 38.88376
  lon: -77.10728
  website: https://library.arlingtonva.us/
  aliases: [Arlington Public Library Central, Barbara M. Donnellan Auditorium]

- id: lubber-run-amphitheater
  name: Lubber Run Amphitheater
  kind: music
  neighborhood: ballston
  address: 200 N Columbus St, Arlington, VA 22203
  lat: 38.87
  lon: -77.1175
  website: https://www.arlingtonva.us/
  aliases: [Lubber Run Amphitheatre]

- id: regal-ballston-quarter
  name: Regal Ballston Quarter
  kind: cinema
  neighborhood: ballston
  address: 671 N Glebe Rd, Arlington, VA 22203
  lat: 38.87848
  lon: -77.11187
  website: https://www.regmovies.com/theatres/regal-ballston-quarter-0296
  aliases: [Regal Ballston]

- id: alamo-drafthouse-crystal-city
  name: Alamo Drafthouse Crystal City
  kind: cinema
  neighborhood: crystal-city
  address: 1660 Crystal Dr, Arlington, VA 22202
  lat: 38.85879
  lon: -77.04966
  website: https://drafthouse.com/dc-metro-area/theater/crystal-city
  aliases: [Alamo Crystal City, Alamo Drafthouse Cinema Crystal City]

- id: signature-theatre
  name: Signature Theatre
  kind: theater
  neighborhood: shirlington
  address: 4200 Campbell Ave, Arlington, VA 22206
  lat: 38.841
  lon: -77.09013
  website: https://www.sigtheatre.org/
  aliases: [Signature Theater, The MAX Theatre, The ARK Theatre]

- id: busboys-and-poets-shirlington
  name: Busboys and Poets Shirlington
  kind: talks
  neighborhood: shirlington
  address: 4251 Campbell Ave, Arlington, VA 22206
  lat: 38.8415
  lon: -77.0903
  website: https://www.busboysandpoets.com/
  aliases: [Busboys and Poets - Shirlington]

- id: gunston-arts-center
  name: Gunston Arts Center
  kind: theater
  neighborhood: shirlington
  address: 2700 S Lang St, Arlington, VA 22206
  lat: 38.8478
  lon: -77.069
  website: https://www.arlingtonva.us/
  aliases:
    [
      Gunston Theatre One,
      Gunston Theatre Two,
      'Gunston Arts Center, Theater One',
      Avant Bard Theatre,
      Avant Bard,
    ]

- id: arlington-cinema-and-drafthouse
  name: Arlington Cinema & Drafthouse
  kind: comedy
  neighborhood: columbia-pike
  address: 2903 Columbia Pike, Arlington, VA 22204
  lat: 38.8624
  lon: -77.0864
  website: https://www.arlingtondrafthouse.com/
  aliases: [Arlington Drafthouse, Arlington Cinema 'N' Drafthouse, Arlington Cinema and Drafthouse]

- id: thomas-jefferson-community-theatre
  name: Thomas Jefferson Community Theatre
  kind: theater
  neighborhood: columbia-pike
  address: 125 S Old Glebe Rd, Arlington, VA 22204
  lat: 38.8695
  lon: -77.0965
  website: https://thearlingtonplayers.org/
  aliases: [TJ Theatre, The Arlington Players]

- id: state-theatre
  name: The State Theatre
  kind: music
  neighborhood: falls-church
  address: 220 N Washington St, Falls Church, VA 22046
  lat: 38.88306
  lon: -77.16987
  website: https://www.thestatetheatre.com/
  aliases: [State Theatre, State Theatre Falls Church]
  externalIds: [KovZpZA1tInA]

- id: creative-cauldron
  name: Creative Cauldron
  kind: theater
  neighborhood: falls-church
  address: 127 E Broad St, Falls Church, VA 22046
  lat: 38.882
  lon: -77.1702
  website: https://www.creativecauldron.org/
  aliases: [The Creative Cauldron]

- id: falls-church-arts
  name: Falls Church Arts
  kind: gallery
  neighborhood: falls-church
  address: 700-B W Broad St, Falls Church, VA 22046
  lat: 38.8877
  lon: -77.1811
  website: https://www.fallschurcharts.org/
  aliases: [Falls Church Arts Gallery]

- id: jvs-restaurant
  name: JV's Restaurant
  kind: music
  neighborhood: falls-church
  address: 6666 Arlington Blvd, Falls Church, VA 22042
  lat: 38.869
  lon: -77.1748
  website: https://www.jvsrestaurant.com/
  aliases: [JV's, JV's Live Music Room]

- id: one-more-page-books
  name: One More Page Books
  kind: talks
  neighborhood: falls-church
  address: 2200 N Westmoreland St, Arlington, VA 22213
  lat: 38.8868
  lon: -77.163
  website: https://www.onemorepagebooks.com/
  aliases: [One More Page]
  tags: [books]

- id: angelika-film-center-mosaic
  name: Angelika Film Center Mosaic
  kind: cinema
  neighborhood: mosaic-merrifield
  address: 2911 District Ave, Fairfax, VA 22031
  lat: 38.87188
  lon: -77.22949
  website: https://angelikafilmcenter.com/mosaic
  aliases: [Angelika Mosaic, Angelika Film Center & Cafe at Mosaic]

- id: alden
  name: The Alden
  kind: theater
  neighborhood: mclean
  address: 1234 Ingleside Ave, McLean, VA 22101
  lat: 38.941
  lon: -77.1838
  website: https://mcleancenter.org/
  aliases: [Alden Theatre, The Alden at McLean Community Center]

- id: mclean-project-for-the-arts
  name: McLean Project for the Arts
  kind: gallery
  neighborhood: mclean
  address: 1234 Ingleside Ave, McLean, VA 22101
  lat: 38.941
  lon: -77.1838
  website: https://www.mpaart.org/
  aliases: [MPA, Emerson Gallery]

- id: capital-one-hall
  name: Capital One Hall
  kind: music
  neighborhood: tysons
  address: 7750 Capital One Tower Rd, Tysons, VA 22102
  lat: 38.9255
  lon: -77.21128
  website: https://www.capitalonehall.com/
  aliases: [The Vault at Capital One Hall, Capital One Hall Main Theater]
  externalIds: [KovZ917AJ17, KovZpZAJ6nlA]

- id: 1st-stage
  name: 1st Stage
  kind: theater
  neighborhood: tysons
  address: 1524 Spring Hill Rd, Tysons, VA 22102
  lat: 38.9303
  lon: -77.2385
  website: https://1ststage.org/
  aliases: [First Stage, 1st Stage Tysons]

- id: starr-hill-tysons
  name: Starr Hill Tysons
  kind: music
  neighborhood: tysons
  address: 1805 Capital One Dr S, Tysons, VA 22102
  lat: 38.9252
  lon: -77.2112
  website: https://www.starrhilltysons.com/
  aliases: [Starr Hill Biergarten]

- id: filene-center-at-wolf-trap
  name: Filene Center at Wolf Trap
  kind: music
  neighborhood: vienna
  address: 1551 Trap Rd, Vienna, VA 22182
  lat: 38.93646
  lon: -77.26448
  website: https://www.wolftrap.org/
  aliases:
    [
      Wolf Trap,
      Wolf Trap Filene Center,
      Filene Center,
      Wolf Trap National Park for the Performing Arts,
      Children's Theatre-in-the-Woods,
    ]
  externalIds: [KovZpZAEetJA, KovZpZAtvJeA]

- id: barns-at-wolf-trap
  name: The Barns at Wolf Trap
  kind: music
  neighborhood: vienna
  address: 1635 Trap Rd, Vienna, VA 22182
  lat: 38.9354
  lon: -77.2721
  website: https://www.wolftrap.org/
  aliases: [Barns at Wolf Trap, The Barns, Wolf Trap Barns]
  externalIds: [ZFr9jZea1F]

- id: jammin-java
  name: Jammin Java
  kind: music
  neighborhood: vienna
  address: 227 Maple Ave E, Vienna, VA 22180
  lat: 38.90422
  lon: -77.26104
  website: https://www.jamminjava.com/
  aliases: [Jammin' Java]

- id: bards-alley-bookshop
  name: Bards Alley Bookshop
  kind: talks
  neighborhood: vienna
  address: 110 Church St NW, Vienna, VA 22180
  lat: 38.9025
  lon: -77.2665
  website: https://www.bardsalley.com/
  aliases: [Bards Alley]
  tags: [books]

- id: centerstage-at-reston-community-center
  name: CenterStage at Reston Community Center
  kind: theater
  neighborhood: reston
  address: 2310 Colts Neck Rd, Reston, VA 20191
  lat: 38.9345
  lon: -77.3582
  website: https://restoncommunitycenter.com/
  aliases: [Reston Community Center, RCC Hunters Woods, Reston Community Players]

- id: tephra-institute-of-contemporary-art
  name: Tephra Institute of Contemporary Art
  kind: gallery
  neighborhood: reston
  address: 12001 Market St, Reston, VA 20190
  lat: 38.9585
  lon: -77.3605
  website: https://www.tephraica.org/
  aliases: [Tephra ICA, Greater Reston Arts Center]
  tags: [contemporary-art]

- id: reston-museum
  name: Reston Museum
  kind: museum
  neighborhood: reston
  address: 1639 Washington Plaza N, Reston, VA 20190
  lat: 38.969
  lon: -77.3412
  website: https://www.restonmuseum.org/
  aliases: [Reston Historic Trust & Museum]

- id: nextstop-theatre-company
  name: NextStop Theatre Company
  kind: theater
  neighborhood: herndon
  address: 269 Sunset Park Dr, Herndon, VA 20170
  lat: 38.9557
  lon: -77.3712
  website: https://www.nextstoptheatre.org/
  aliases: [NextStop Theatre, Industrial Strength Theatre, NextStop]

- id: herndon-fortnightly-library
  name: Herndon Fortnightly Library
  kind: talks
  neighborhood: herndon
  address: 768 Center St, Herndon, VA 20170
  lat: 38.97183
  lon: -77.3871
  website: https://www.fairfaxcounty.gov/library/

- id: steven-f-udvar-hazy-center
  name: Steven F. Udvar-Hazy Center
  kind: museum
  neighborhood: chantilly
  address: 14390 Air and Space Museum Pkwy, Chantilly, VA 20151
  lat: 38.91084
  lon: -77.44446
  website: https://airandspace.si.edu/visit/udvar-hazy-center
  aliases:
    [
      Udvar-Hazy Center,
      Airbus IMAX Theater,
      Air and Space Museum Udvar-Hazy Center,
      National Air and Space Museum Steven F. Udvar-Hazy Center,
    ]
  tags: [aviation, space]

- id: bourbon-boulevard
  name: Bourbon Boulevard
  kind: music
  neighborhood: chantilly
  address: 4301 Chantilly Shopping Center, Chantilly, VA 20151
  lat: 38.88679
  lon: -77.44228
  website: https://www.capitalbop.com/dcjazzcalendar/
  aliases: [Bourbon Boulevard Steakhouse]
  tags: [jazz]

- id: gum-spring-library
  name: Gum Spring Library
  kind: talks
  neighborhood: chantilly
  address: 24600 Millstream Dr, Stone Ridge, VA 20105
  lat: 38.93774
  lon: -77.5458
  website: https://library.loudoun.gov/

- id: centreville-regional-library
  name: Centreville Regional Library
  kind: talks
  neighborhood: chantilly
  address: 14200 St Germain Dr, Centreville, VA 20121
  lat: 38.83746
  lon: -77.44086
  website: https://www.fairfaxcounty.gov/library/

- id: center-for-the-arts-at-george-mason-university
  name: Center for the Arts at George Mason University
  kind: arts-center
  neighborhood: fairfax
  address: 4373 Mason Pond Dr, Fairfax, VA 22030
  lat: 38.8304
  lon: -77.3095
  website: https://cfa.gmu.edu/
  aliases:
    [
      GMU Center for the Arts,
      George Mason University Center for the Arts,
      Mason Center for the Arts,
    ]

- id: eaglebank-arena
  name: EagleBank Arena
  kind: music
  neighborhood: fairfax
  address: 4500 Patriot Cir, Fairfax, VA 22030
  lat: 38.8269
  lon: -77.3095
  website: https://www.eaglebankarena.com/
  aliases: [Eagle Bank Arena, Patriot Center]
  externalIds: [KovZpZAE76EA]

- id: gillespie-gallery-of-art
  name: Gillespie Gallery of Art
  kind: gallery
  neighborhood: fairfax
  address: 4400 University Dr, Fairfax, VA 22030
  lat: 38.8279
  lon: -77.3058
  website: https://www.masonexhibitions.org/
  aliases: [Gillespie Gallery]

- id: cinema-arts-theatre
  name: Cinema Arts Theatre
  kind: cinema
  neighborhood: fairfax
  address: 9650 Main St, Fairfax, VA 22031
  lat: 38.8437
  lon: -77.275
  website: https://www.cinemaartstheatre.com/
  aliases: [Cinema Arts Fairfax]

- id: city-of-fairfax-regional-library
  name: City of Fairfax Regional Library
  kind: talks
  neighborhood: fairfax
  address: 10360 North St, Fairfax, VA 22030
  lat: 38.84696
  lon: -77.30372
  website: https://www.fairfaxcounty.gov/library/

- id: workhouse-arts-center
  name: Workhouse Arts Center
  kind: arts-center
  neighborhood: lorton
  address: 9518 Workhouse Way, Lorton, VA 22079
  lat: 38.6977
  lon: -77.2548
  website: https://www.workhousearts.org/
  aliases: [The Workhouse, Lucy Burns Museum, W-3 Theatre]

- id: george-washingtons-mount-vernon
  name: George Washington's Mount Vernon
  kind: museum
  neighborhood: mount-vernon
  address: 3200 Mount Vernon Memorial Hwy, Mount Vernon, VA 22121
  lat: 38.7105
  lon: -77.0875
  website: https://www.mountvernon.org/
  aliases:
    [
      Mount Vernon Estate,
      George Washington Presidential Library,
      George Washington's Mount Vernon Estate,
    ]

- id: woodlawn-and-pope-leighey-house
  name: Woodlawn & Pope-Leighey House
  kind: museum
  neighborhood: mount-vernon
  address: 9000 Richmond Hwy, Alexandria, VA 22309
  lat: 38.7177
  lon: -77.1368
  website: https://www.woodlawnpopeleighey.org/
  aliases: [Pope-Leighey House, Woodlawn & Frank Lloyd Wright's Pope-Leighey House]

- id: sherwood-regional-library
  name: Sherwood Regional Library
  kind: talks
  neighborhood: mount-vernon
  address: 2501 Sherwood Hall Ln, Alexandria, VA 22306
  lat: 38.74346
  lon: -77.07487
  website: https://www.fairfaxcounty.gov/library/

- id: tally-ho-theater
  name: Tally Ho Theater
  kind: music
  neighborhood: leesburg
  address: 19 W Market St, Leesburg, VA 20176
  lat: 39.1157
  lon: -77.5656
  website: https://tallyhotheater.com/
  aliases: [Tally Ho, Tally Ho Theatre]
  externalIds: [KovZ917AJfx, rZ7HnEZ173pqg]

- id: loudoun-museum
  name: Loudoun Museum
  kind: museum
  neighborhood: leesburg
  address: 16 Loudoun St SW, Leesburg, VA 20175
  lat: 39.11434
  lon: -77.5651
  website: https://www.loudounmuseum.org/
  aliases: [The Loudoun Museum]

- id: rust-library
  name: Rust Library
  kind: talks
  neighborhood: leesburg
  address: 380 Old Waterford Rd NW, Leesburg, VA 20176
  lat: 39.12356
  lon: -77.56772
  website: https://library.loudoun.gov/

- id: alamo-drafthouse-one-loudoun
  name: Alamo Drafthouse One Loudoun
  kind: cinema
  neighborhood: ashburn
  address: 20575 Easthampton Plaza, Ashburn, VA 20147
  lat: 39.0528
  lon: -77.4545
  website: https://drafthouse.com/
  aliases: [Alamo One Loudoun, Alamo Drafthouse Loudoun]

- id: ashburn-library
  name: Ashburn Library
  kind: talks
  neighborhood: ashburn
  address: 43316 Hay Rd, Ashburn, VA 20147
  lat: 39.04536
  lon: -77.50298
  website: https://library.loudoun.gov/

- id: brambleton-library
  name: Brambleton Library
  kind: talks
  neighborhood: ashburn
  address: 22850 Brambleton Plaza, Brambleton, VA 20148
  lat: 38.98488
  lon: -77.53635
  website: https://library.loudoun.gov/

- id: cascades-library
  name: Cascades Library
  kind: talks
  neighborhood: ashburn
  address: 21030 Whitfield Pl, Potomac Falls, VA 20165
  lat: 39.03323
  lon: -77.3948
  website: https://library.loudoun.gov/

- id: sterling-library
  name: Sterling Library
  kind: talks
  neighborhood: ashburn
  address: 22330 S Sterling Blvd, Sterling, VA 20164
  lat: 38.99783
  lon: -77.40676
  website: https://library.loudoun.gov/

- id: franklin-park-arts-center
  name: Franklin Park Arts Center
  kind: arts-center
  neighborhood: western-loudoun
  address: 36441 Blueridge View Ln, Purcellville, VA 20132
  lat: 39.131
  lon: -77.746
  website: https://www.franklinparkartscenter.org/
  aliases: [Franklin Park Performing and Visual Arts Center]

- id: national-sporting-library-and-museum
  name: National Sporting Library & Museum
  kind: museum
  neighborhood: western-loudoun
  address: 102 The Plains Rd, Middleburg, VA 20117
  lat: 38.9668
  lon: -77.739
  website: https://nationalsporting.org/
  aliases: [NSLM, National Sporting Library]

- id: hylton-performing-arts-center
  name: Hylton Performing Arts Center
  kind: arts-center
  neighborhood: manassas
  address: 10960 George Mason Cir, Manassas, VA 20110
  lat: 38.75934
  lon: -77.52452
  website: https://hyltoncenter.org/
  aliases: [Hylton Center, Merchant Hall, Gregory Family Theater]

- id: artfactory
  name: ARTfactory
  kind: arts-center
  neighborhood: manassas
  address: 9419 Battle St, Manassas, VA 20110
  lat: 38.7503
  lon: -77.4723
  website: https://www.virginiaartfactory.org/
  aliases: [ARTfactory Manassas, Center for the Arts at the Candy Factory]

- id: manassas-museum
  name: Manassas Museum
  kind: museum
  neighborhood: manassas
  address: 9101 Prince William St, Manassas, VA 20110
  lat: 38.74948
  lon: -77.47222
  website: https://www.manassasva.gov/
  aliases: [The Manassas Museum]

- id: jiffy-lube-live
  name: Jiffy Lube Live
  kind: music
  neighborhood: manassas
  address: 7800 Cellar Door Dr, Bristow, VA 20136
  lat: 38.78612
  lon: -77.58778
  website: https://www.jiffylubelive.com/
  aliases: [Nissan Pavilion]
  externalIds: [KovZpZAEk6JA]

- id: national-museum-of-the-marine-corps
  name: National Museum of the Marine Corps
  kind: museum
  neighborhood: woodbridge-quantico
  address: 1775 Semper Fidelis Way, Triangle, VA 22172
  lat: 38.5434
  lon: -77.34217
  website: https://www.usmcmuseum.com/
  aliases: [Marine Corps Museum, Medal of Honor Theater]

- id: afi-silver-theatre-and-cultural-center
  name: AFI Silver Theatre and Cultural Center
  kind: cinema
  neighborhood: silver-spring
  address: 8633 Colesville Rd, Silver Spring, MD 20910
  lat: 38.99659
  lon: -77.0272
  website: https://silver.afi.com/
  aliases: [AFI Silver, AFI Silver Theatre, AFI]

- id: fillmore-silver-spring
  name: The Fillmore Silver Spring
  kind: music
  neighborhood: silver-spring
  address: 8656 Colesville Rd, Silver Spring, MD 20910
  lat: 38.99745
  lon: -77.02758
  website: https://www.fillmoresilverspring.com/
  aliases: [Fillmore Silver Spring, The Fillmore]
  externalIds: [KovZpZA6tFlA]

- id: silver-spring-black-box-theatre
  name: Silver Spring Black Box Theatre
  kind: theater
  neighborhood: silver-spring
  address: 8641 Colesville Rd, Silver Spring, MD 20910
  lat: 38.9969
  lon: -77.0271
  website: https://silverspringblackbox.org/
  aliases: [Silver Spring Black Box]

- id: montgomery-college-cultural-arts-center
  name: Montgomery College Cultural Arts Center
  kind: arts-center
  neighborhood: silver-spring
  address: 7995 Georgia Ave, Silver Spring, MD 20910
  lat: 38.9867
  lon: -77.0263
  website: https://mcblogs.montgomerycollege.edu/cac
  aliases: [Cultural Arts Center Silver Spring]

- id: king-street-gallery
  name: King Street Gallery
  kind: gallery
  neighborhood: silver-spring
  address: 930 King St, Silver Spring, MD 20910
  lat: 38.9858
  lon: -77.0253
  website: https://www.montgomerycollege.edu/academics/departments/visual-performing-arts-tpss/gallery-performance-studio-spaces.html
  aliases: [Cafritz Foundation Arts Center]

- id: silver-spring-library
  name: Silver Spring Library
  kind: talks
  neighborhood: silver-spring
  address: 900 Wayne Ave, Silver Spring, MD 20910
  lat: 38.995
  lon: -77.0245
  website: https://www.montgomerycountymd.gov/library
  aliases: [Brigadier General Charles E. McGee Library]

- id: regal-majestic
  name: Regal Majestic
  kind: cinema
  neighborhood: silver-spring
  address: 900 Ellsworth Dr, Silver Spring, MD 20910
  lat: 38.99655
  lon: -77.0254
  website: https://www.regmovies.com/theatres/regal-majestic-1862
  aliases: [Regal Majestic & IMAX]

- id: national-museum-of-health-and-medicine
  name: National Museum of Health and Medicine
  kind: museum
  neighborhood: silver-spring
  address: 2500 Linden Ln, Silver Spring, MD 20910
  lat: 39.0096
  lon: -77.05252
  website: https://medicalmuseum.health.mil/
  aliases: [NMHM, Medical Museum]

- id: quarry-house-tavern
  name: Quarry House Tavern
  kind: music
  neighborhood: silver-spring
  address: 8401 Georgia Ave, Silver Spring, MD 20910
  lat: 38.9941
  lon: -77.0263
  website: https://www.quarryhousetavern.com/
  aliases: [Quarry House]

- id: zinnia
  name: Zinnia
  kind: music
  neighborhood: silver-spring
  address: 9201 Colesville Rd, Silver Spring, MD 20910
  lat: 39.00548
  lon: -77.02231
  website: https://www.capitalbop.com/dcjazzcalendar/

- id: betty-mae-kramer-gallery
  name: Betty Mae Kramer Gallery and Music Room
  kind: gallery
  neighborhood: silver-spring
  address: 1 Veterans Pl, Silver Spring, MD 20910
  lat: 38.9977
  lon: -77.0244
  website: https://www.capitalbop.com/dcjazzcalendar/
  aliases: [Kramer Gallery]

- id: takoma-park-community-center
  name: Takoma Park Community Center
  kind: arts-center
  neighborhood: takoma-park
  address: 7500 Maple Ave, Takoma Park, MD 20912
  lat: 38.9812
  lon: -77.0103
  website: https://takomaparkmd.gov/
  aliases: [Takoma Park Community Center Galleries, Takoma Park Arts]

- id: peoples-book
  name: People's Book
  kind: talks
  neighborhood: takoma-park
  address: 7014-A Westmoreland Ave, Takoma Park, MD 20912
  lat: 38.9746
  lon: -77.0112
  website: https://peoplesbooktakoma.com/
  aliases: [People's Book Takoma]
  tags: [books]

- id: round-house-theatre
  name: Round House Theatre
  kind: theater
  neighborhood: bethesda
  address: 4545 East-West Hwy, Bethesda, MD 20814
  lat: 38.985
  lon: -77.0927
  website: https://www.roundhousetheatre.org/
  aliases: [Round House, Roundhouse Theatre]

- id: imagination-stage
  name: Imagination Stage
  kind: theater
  neighborhood: bethesda
  address: 4908 Auburn Ave, Bethesda, MD 20814
  lat: 38.98964
  lon: -77.09946
  website: https://imaginationstage.org/
  aliases: [Lerner Family Theatre]
  tags: [family]

- id: bethesda-theater
  name: Bethesda Theater
  kind: music
  neighborhood: bethesda
  address: 7719 Wisconsin Ave, Bethesda, MD 20814
  lat: 38.98727
  lon: -77.09444
  website: https://www.bethesdatheater.com/
  aliases: [Bethesda Theatre, Bethesda Blues & Jazz, Bethesda Blues and Jazz Supper Club]

- id: writers-center
  name: The Writer's Center
  kind: talks
  neighborhood: bethesda
  address: 4508 Walsh St, Bethesda, MD 20815
  lat: 38.9793
  lon: -77.0899
  website: https://writer.org/
  aliases: [Writers Center]

- id: landmark-bethesda-row-cinema
  name: Landmark Bethesda Row Cinema
  kind: cinema
  neighborhood: bethesda
  address: 7235 Woodmont Ave, Bethesda, MD 20814
  lat: 38.9813
  lon: -77.0955
  website: https://www.landmarktheatres.com/
  aliases: [Bethesda Row Cinema, Landmark Bethesda Row]

- id: gallery-b
  name: Gallery B
  kind: gallery
  neighborhood: bethesda
  address: 7700 Wisconsin Ave, Bethesda, MD 20814
  lat: 38.9866
  lon: -77.0951
  website: https://www.bethesda.org/
  aliases: [Gallery B Bethesda]

- id: triangle-art-studios
  name: Triangle Art Studios
  kind: gallery
  neighborhood: bethesda
  address: 7711 Old Georgetown Rd, Bethesda, MD 20814
  lat: 38.9868
  lon: -77.0975
  website: https://www.bethesda.org/

- id: amy-kaslow-gallery
  name: Amy Kaslow Gallery
  kind: gallery
  neighborhood: bethesda
  address: 7920 Norfolk Ave, Bethesda, MD 20814
  lat: 38.9893
  lon: -77.0984
  website: https://www.amykaslowgallery.com/

- id: glen-echo-park
  name: Glen Echo Park
  kind: arts-center
  neighborhood: glen-echo
  address: 7300 MacArthur Blvd, Glen Echo, MD 20812
  lat: 38.96753
  lon: -77.13988
  website: https://glenechopark.org/
  aliases:
    [
      Spanish Ballroom,
      Bumper Car Pavilion,
      Popcorn Gallery,
      Stone Tower Gallery,
      Glen Echo Park Partnership Galleries,
      Photoworks at Glen Echo Park,
    ]

- id: adventure-theatre-mtc
  name: Adventure Theatre MTC
  kind: theater
  neighborhood: glen-echo
  address: 7300 MacArthur Blvd, Glen Echo, MD 20812
  lat: 38.96753
  lon: -77.13988
  website: https://www.adventuretheatre-mtc.org/
  aliases: [Adventure Theatre]
  tags: [family]

- id: puppet-co
  name: The Puppet Co.
  kind: theater
  neighborhood: glen-echo
  address: 7300 MacArthur Blvd, Glen Echo, MD 20812
  lat: 38.96753
  lon: -77.13988
  website: https://thepuppetco.org/
  aliases: [Puppet Co. Playhouse, The Puppet Company]
  tags: [family]

- id: irish-inn-at-glen-echo
  name: The Irish Inn at Glen Echo
  kind: music
  neighborhood: glen-echo
  address: 6119 Tulane Ave, Glen Echo, MD 20812
  lat: 38.9683
  lon: -77.1427
  website: https://irishinnglenecho.com/
  aliases: [The Irish Inn]

- id: music-center-at-strathmore
  name: The Music Center at Strathmore
  kind: music
  neighborhood: north-bethesda
  address: 5301 Tuckerman Ln, North Bethesda, MD 20852
  lat: 39.0318
  lon: -77.1033
  website: https://www.strathmore.org/
  aliases: [Strathmore, Music Center at Strathmore, Strathmore Music Center]
  externalIds: [KovZpZA1eeIA, ZFr9jZ71Fe]

- id: mansion-at-strathmore
  name: The Mansion at Strathmore
  kind: arts-center
  neighborhood: north-bethesda
  address: 10701 Rockville Pike, North Bethesda, MD 20852
  lat: 39.0305
  lon: -77.1052
  website: https://www.strathmore.org/
  aliases: [Mansion at Strathmore, Strathmore Mansion]

- id: hank-dietles-tavern
  name: Hank Dietle's Tavern
  kind: music
  neighborhood: north-bethesda
  address: 11010 Rockville Pike, Rockville, MD 20852
  lat: 39.0374
  lon: -77.1087
  website: https://www.hankdietles.net/
  aliases: [Hank Dietle's, Hank Dietles]

- id: josiah-henson-museum-and-park
  name: Josiah Henson Museum & Park
  kind: museum
  neighborhood: north-bethesda
  address: 11410 Old Georgetown Rd, North Bethesda, MD 20852
  lat: 39.044
  lon: -77.1216
  website: https://montgomeryparks.org/
  aliases: [Josiah Henson Museum]

- id: artists-and-makers-studios
  name: Artists & Makers Studios
  kind: gallery
  neighborhood: north-bethesda
  address: 11810 Parklawn Dr, Rockville, MD 20852
  lat: 39.04904
  lon: -77.10327
  website: https://artistsandmakersstudios.com/

- id: visarts
  name: VisArts
  kind: gallery
  neighborhood: rockville
  address: 155 Gibbs St, Rockville, MD 20850
  lat: 39.0866
  lon: -77.1513
  website: https://www.visartscenter.org/
  aliases: [VisArts at Rockville, VisArts Center, Kaplan Gallery, Gibbs Street Gallery]

- id: f-scott-fitzgerald-theatre
  name: F. Scott Fitzgerald Theatre
  kind: theater
  neighborhood: rockville
  address: 603 Edmonston Dr, Rockville, MD 20851
  lat: 39.0865
  lon: -77.1278
  website: https://www.rockvillemd.gov/
  aliases: [Fitzgerald Theatre, Rockville Little Theatre, Rockville Musical Theatre]

- id: glenview-mansion
  name: Glenview Mansion
  kind: gallery
  neighborhood: rockville
  address: 603 Edmonston Dr, Rockville, MD 20851
  lat: 39.08432
  lon: -77.13034
  website: https://www.rockvillemd.gov/
  aliases: [Glenview Mansion Art Gallery]

- id: robert-e-parilla-performing-arts-center
  name: Robert E. Parilla Performing Arts Center
  kind: arts-center
  neighborhood: rockville
  address: 51 Mannakee St, Rockville, MD 20850
  lat: 39.0958
  lon: -77.159
  website: https://mcblogs.montgomerycollege.edu/reppac
  aliases: [Parilla Performing Arts Center]

- id: sarah-silberman-art-gallery
  name: Sarah Silberman Art Gallery
  kind: gallery
  neighborhood: rockville
  address: 51 Mannakee St, Rockville, MD 20850
  lat: 39.0975
  lon: -77.1595
  website: https://www.montgomerycollege.edu/academics/departments/art-rockville/silberman-gallery.html
  aliases: [Silberman Gallery]

- id: rockville-memorial-library
  name: Rockville Memorial Library
  kind: talks
  neighborhood: rockville
  address: 21 Maryland Ave, Rockville, MD 20850
  lat: 39.0868
  lon: -77.1505
  website: https://www.montgomerycountymd.gov/library
  aliases: [Rockville Library]

- id: glenstone
  name: Glenstone
  kind: museum
  neighborhood: potomac
  address: 12100 Glen Rd, Potomac, MD 20854
  lat: 39.061
  lon: -77.253
  website: https://www.glenstone.org/
  aliases: [Glenstone Museum]
  tags: [contemporary-art]

- id: arts-barn
  name: Arts Barn
  kind: arts-center
  neighborhood: gaithersburg
  address: 311 Kent Square Rd, Gaithersburg, MD 20878
  lat: 39.1195
  lon: -77.2395
  website: https://www.gaithersburgmd.gov/
  aliases: [Gaithersburg Arts Barn, Arts on the Green]

- id: gaithersburg-community-museum
  name: Gaithersburg Community Museum
  kind: museum
  neighborhood: gaithersburg
  address: 9 S Summit Ave, Gaithersburg, MD 20877
  lat: 39.14154
  lon: -77.1929
  website: https://www.gaithersburgmd.gov/about-us/city-facilities/gaithersburg-community-museum

- id: kentlands-mansion
  name: Kentlands Mansion
  kind: arts-center
  neighborhood: gaithersburg
  address: 320 Kent Square Rd, Gaithersburg, MD 20878
  lat: 39.1175
  lon: -77.2385
  website: https://www.gaithersburgmd.gov/

- id: blackrock-center-for-the-arts
  name: BlackRock Center for the Arts
  kind: arts-center
  neighborhood: germantown
  address: 12901 Town Commons Dr, Germantown, MD 20874
  lat: 39.1812
  lon: -77.269
  website: https://www.blackrockcenter.org/
  aliases: [BlackRock, Black Rock Center for the Arts]

- id: olney-theatre-center
  name: Olney Theatre Center
  kind: theater
  neighborhood: olney
  address: 2001 Olney-Sandy Spring Rd, Olney, MD 20832
  lat: 39.145
  lon: -77.042
  website: https://www.olneytheatre.org/
  aliases: [Olney Theatre, Roberts Mainstage, Mulitz-Gudelsky Theatre Lab]

- id: sandy-spring-museum
  name: Sandy Spring Museum
  kind: museum
  neighborhood: olney
  address: 17901 Bentley Rd, Sandy Spring, MD 20860
  lat: 39.15172
  lon: -77.02163
  website: https://www.sandyspringmuseum.org/

- id: wheaton-library
  name: Wheaton Library
  kind: talks
  neighborhood: wheaton
  address: 11701 Georgia Ave, Wheaton, MD 20902
  lat: 39.0462
  lon: -77.0515
  website: https://www.montgomerycountymd.gov/library
  aliases: [Wheaton Library and Community Recreation Center]

- id: kensington-arts-theatre
  name: Kensington Arts Theatre
  kind: theater
  neighborhood: wheaton
  address: 3710 Mitchell St, Kensington, MD 20895
  lat: 39.0268
  lon: -77.0745
  website: https://www.katonline.org/
  aliases: [Kensington Town Hall, KAT]

- id: pyramid-atlantic-art-center
  name: Pyramid Atlantic Art Center
  kind: gallery
  neighborhood: hyattsville
  address: 4318 Gallatin St, Hyattsville, MD 20781
  lat: 38.9528
  lon: -76.9408
  website: https://pyramidatlanticartcenter.org/
  aliases: [Pyramid Atlantic]

- id: busboys-and-poets-hyattsville
  name: Busboys and Poets Hyattsville
  kind: talks
  neighborhood: hyattsville
  address: 5331 Baltimore Ave, Hyattsville, MD 20781
  lat: 38.9557
  lon: -76.9398
  website: https://www.busboysandpoets.com/
  aliases: [Busboys and Poets - Hyattsville]

- id: riversdale-house-museum
  name: Riversdale House Museum
  kind: museum
  neighborhood: hyattsville
  address: 4811 Riverdale Rd, Riverdale Park, MD 20737
  lat: 38.96146
  lon: -76.93267
  website: https://www.pgparks.com/
  aliases: [Riversdale, Riversdale Events]

- id: hyattsville-library
  name: Hyattsville Branch Library
  kind: talks
  neighborhood: hyattsville
  address: 6530 Adelphi Rd, Hyattsville, MD 20782
  lat: 38.9692
  lon: -76.951
  website: https://www.pgcmls.info/
  aliases: [Hyattsville Library]

- id: joes-movement-emporium
  name: Joe's Movement Emporium
  kind: theater
  neighborhood: mount-rainier
  address: 3309 Bunker Hill Rd, Mount Rainier, MD 20712
  lat: 38.9378
  lon: -76.9622
  website: https://www.joesmovement.org/
  aliases: [Joe's Movement, World Arts Focus]

- id: brentwood-arts-exchange
  name: Brentwood Arts Exchange
  kind: gallery
  neighborhood: mount-rainier
  address: 3901 Rhode Island Ave, Brentwood, MD 20722
  lat: 38.9392
  lon: -76.9548
  website: https://www.pgparks.com/
  aliases: [Gateway Arts Center]

- id: otis-street-arts-project
  name: Otis Street Arts Project
  kind: gallery
  neighborhood: mount-rainier
  address: 3706 Otis St, Mount Rainier, MD 20712
  lat: 38.9365
  lon: -76.956
  website: https://www.otisstreetarts.org/
  aliases: [OSAP]

- id: clarice-smith-performing-arts-center
  name: The Clarice Smith Performing Arts Center
  kind: arts-center
  neighborhood: college-park
  address: 8270 Alumni Dr, College Park, MD 20742
  lat: 38.99068
  lon: -76.95044
  website: https://theclarice.umd.edu/
  aliases:
    [
      The Clarice,
      Clarice Smith Performing Arts Center,
      Dekelboum Concert Hall,
      Gildenhorn Recital Hall,
      Kay Theatre,
      Kogod Theatre,
    ]

- id: driskell-center
  name: The Driskell Center
  kind: gallery
  neighborhood: college-park
  address: 1214 Cole Student Activities Building, College Park, MD 20742
  lat: 38.98797
  lon: -76.94677
  website: https://driskellcenter.umd.edu/
  aliases: [David C. Driskell Center]

- id: university-of-maryland-art-gallery
  name: University of Maryland Art Gallery
  kind: gallery
  neighborhood: college-park
  address: 3834 Campus Dr, College Park, MD 20742
  lat: 38.98528
  lon: -76.94789
  website: https://artgallery.umd.edu/
  aliases: [UMD Art Gallery, Herman Maril Gallery]

- id: college-park-aviation-museum
  name: College Park Aviation Museum
  kind: museum
  neighborhood: college-park
  address: 1985 Corporal Frank Scott Dr, College Park, MD 20740
  lat: 38.979
  lon: -76.9225
  website: https://www.pgparks.com/
  tags: [aviation]

- id: greenbelt-cinema
  name: Greenbelt Cinema
  kind: cinema
  neighborhood: greenbelt
  address: 129 Centerway, Greenbelt, MD 20770
  lat: 39.0015
  lon: -76.8763
  website: https://www.greenbeltcinema.org/
  aliases: [Old Greenbelt Theatre]

- id: greenbelt-arts-center
  name: Greenbelt Arts Center
  kind: theater
  neighborhood: greenbelt
  address: 123 Centerway, Greenbelt, MD 20770
  lat: 39.0017
  lon: -76.8768
  website: https://www.greenbeltartscenter.org/
  aliases: [GAC]

- id: new-deal-cafe
  name: New Deal Cafe
  kind: music
  neighborhood: greenbelt
  address: 113 Centerway, Greenbelt, MD 20770
  lat: 39.0013
  lon: -76.877
  website: https://www.newdealcafe.com/
  aliases: [New Deal Café]

- id: greenbelt-library
  name: Greenbelt Branch Library
  kind: talks
  neighborhood: greenbelt
  address: 11 Crescent Rd, Greenbelt, MD 20770
  lat: 39.0003
  lon: -76.879
  website: https://www.pgcmls.info/
  aliases: [Greenbelt Library]

- id: montpelier-arts-center
  name: Montpelier Arts Center
  kind: arts-center
  neighborhood: laurel
  address: 9652 Muirkirk Rd, Laurel, MD 20708
  lat: 39.066
  lon: -76.847
  website: https://www.pgparks.com/facilities/montpelier-arts-center
  aliases: [Montpelier Cultural Arts Center]

- id: laurel-mill-playhouse
  name: Laurel Mill Playhouse
  kind: theater
  neighborhood: laurel
  address: 508 Main St, Laurel, MD 20707
  lat: 39.1057
  lon: -76.8495
  website: https://www.laurelmillplayhouse.org/

- id: laurel-museum
  name: Laurel Museum
  kind: museum
  neighborhood: laurel
  address: 817 Main St, Laurel, MD 20707
  lat: 39.1085
  lon: -76.857
  website: https://www.laurelhistoricalsociety.org/
  aliases: [Laurel Historical Society]

- id: laurel-library
  name: Laurel Branch Library
  kind: talks
  neighborhood: laurel
  address: 507 7th St, Laurel, MD 20707
  lat: 39.1023
  lon: -76.8558
  website: https://www.pgcmls.info/
  aliases: [Laurel Library]

- id: bowie-center-for-the-performing-arts
  name: Bowie Center for the Performing Arts
  kind: arts-center
  neighborhood: bowie
  address: 15200 Annapolis Rd, Bowie, MD 20715
  lat: 38.979
  lon: -76.7445
  website: https://www.bowiecenter.org/
  aliases: [BCPA]

- id: bowie-playhouse
  name: Bowie Playhouse
  kind: theater
  neighborhood: bowie
  address: 16500 White Marsh Park Dr, Bowie, MD 20715
  lat: 38.977
  lon: -76.7225
  website: https://www.cityofbowie.org/
  aliases: [The Bowie Playhouse]

- id: publick-playhouse
  name: Publick Playhouse
  kind: theater
  neighborhood: landover-largo
  address: 5445 Landover Rd, Cheverly, MD 20784
  lat: 38.9368
  lon: -76.9215
  website: https://www.pgparks.com/
  aliases: [Prince George's Publick Playhouse]

- id: center-for-performing-arts-at-prince-georges-community-college
  name: Center for Performing Arts at Prince George's Community College
  kind: arts-center
  neighborhood: landover-largo
  address: 301 Largo Rd, Largo, MD 20774
  lat: 38.8906
  lon: -76.82485
  website: https://www.pgcc.edu/
  aliases: [PGCC Center for Performing Arts]

- id: northwest-stadium
  name: Northwest Stadium
  kind: music
  neighborhood: landover-largo
  address: 1600 Ring Rd, Landover, MD 20785
  lat: 38.9077
  lon: -76.8645
  website: https://www.northweststadium.com/
  aliases: [FedExField, FedEx Field]

- id: theater-at-mgm-national-harbor
  name: The Theater at MGM National Harbor
  kind: music
  neighborhood: national-harbor
  address: 101 MGM National Ave, Oxon Hill, MD 20745
  lat: 38.7951
  lon: -77.0088
  website: https://mgmnationalharbor.mgmresorts.com/
  aliases: [MGM National Harbor, The Theater at MGM, Theater at MGM National Harbor]
  externalIds: [KovZ917A5LV]

- id: harmony-hall-arts-center
  name: Harmony Hall Arts Center
  kind: arts-center
  neighborhood: national-harbor
  address: 10701 Livingston Rd, Fort Washington, MD 20744
  lat: 38.7465
  lon: -76.999
  website: https://www.pgparks.com/
  aliases: [Harmony Hall Regional Center, John Addison Concert Hall, Harmony Hall]

- id: merriweather-post-pavilion
  name: Merriweather Post Pavilion
  kind: music
  neighborhood: columbia
  address: 10475 Little Patuxent Pkwy, Columbia, MD 21044
  lat: 39.20884
  lon: -76.86273
  website: https://www.merriweathermusic.com/
  aliases: [Merriweather, MPP, The Chrysalis, Chrysalis at Merriweather Park]
  externalIds: [KovZpZA1JkvA]

- id: tobys-dinner-theatre
  name: Toby's Dinner Theatre
  kind: theater
  neighborhood: columbia
  address: 5900 Symphony Woods Rd, Columbia, MD 21044
  lat: 39.21
  lon: -76.859
  website: https://tobysdinnertheatre.com/
  aliases: [Toby's Dinner Theatre of Columbia]

- id: collective-encore
  name: The Collective Encore
  kind: music
  neighborhood: columbia
  address: 10221 Wincopin Cir, Columbia, MD 21044
  lat: 39.216
  lon: -76.856
  website: https://thecollectiveencore.com/
  aliases: [Collective Encore]

- id: busboys-and-poets-columbia
  name: Busboys and Poets Columbia
  kind: talks
  neighborhood: columbia
  address: 6251 Mango Tree Rd, Columbia, MD 21044
  lat: 39.2062
  lon: -76.8598
  website: https://www.busboysandpoets.com/
