# Where listings come from. The format is in docs/catalog.md.

# Feeds that serve several venues

- id: smithsonian
  url: https://www.trumba.com/calendars/smithsonian-events.json
  venues:
    [
      hirshhorn-museum-and-sculpture-garden,
      national-museum-of-asian-art,
      national-museum-of-african-art,
      national-museum-of-african-american-history-and-culture,
      national-museum-of-american-history,
      national-museum-of-natural-history,
      national-museum-of-the-american-indian,
      national-air-and-space-museum,
      smithsonian-associates,
      smithsonian-american-art-museum,
      national-portrait-gallery,
      renwick-gallery,
      national-postal-museum,
      anacostia-community-museum,
      steven-f-udvar-hazy-center,
    ]
  role: venue
  evidence: documented
  basis: github.com/rafael-diaz7/localloop, github.com/emanstof-png/event-feed

- id: dc-public-library
  url: https://dclibrary.libnet.info/eeventcaldata
  venues:
    [
      martin-luther-king-jr-memorial-library,
      cleveland-park-library,
      dorothy-i-height-benning-library,
    ]
  role: venue
  evidence: documented
  basis: github.com/taraprakash06/Literary-Events-Calendar, github.com/emanstof-png/event-feed
  mixed: true
  skipTitles: story ?time

- id: capitalbop
  url: https://www.capitalbop.com/wp-json/capitalbop/v1/events
  venues:
    [
      blues-alley,
      bonne-vie-cafe,
      bourbon-boulevard,
      laportas,
      jojo-restaurant-and-bar,
      takoma-station-tavern,
      mr-henrys,
      bossa-bistro-lounge,
      tabard-inn,
      hamilton-live,
      rhizome-dc,
      birchmere,
      hylton-performing-arts-center,
      irish-inn-at-glen-echo,
      haydees,
      marx-cafe,
      st-vincent-wine,
      green-island-cafe,
      zinnia,
      betty-mae-kramer-gallery,
    ]
  evidence: replayed
  basis: github.com/Brian-Egan/jazz_agent (tests/fixtures/capitalbop), github.com/emanstof-png/event-feed
  genres: [Jazz]
  note: It lists only the jazz nights of general halls, such as the Birchmere.

- id: georgetown-bid
  url: https://www.georgetowndc.com/wp-json/tribe/events/v1/events
  venues: [tudor-place, calloway-fine-art]
  evidence: documented
  basis: github.com/dstillman76/capital-weather-events
  mixed: true

- id: villa-albertine
  url: https://www.eventbrite.com/o/villa-albertine-washington-dc-45418629363
  venues: [la-maison-francaise]
  evidence: documented
  basis: github.com/ozayn/planner
  mayBeEmpty: true

- id: theatre-washington
  url: https://theatrewashington.org/upcoming-shows
  venues: [theater-j, national-theatre]
  evidence: documented
  basis: github.com/davidanderson3/live-events
  genres: [Theater]
  note: It names companies, not halls, so any company that is a venue or an alias is placed. Only these two were seen in it.

- id: busboys-and-poets
  url: https://www.busboysandpoets.com/wp-json/wp/v2/events/more
  venues:
    [
      busboys-and-poets-14th-and-v,
      busboys-and-poets-anacostia,
      busboys-and-poets-shirlington,
      busboys-and-poets-hyattsville,
      busboys-and-poets-450k,
      busboys-and-poets-brookland,
      busboys-and-poets-takoma,
      busboys-and-poets-columbia,
    ]
  role: venue
  evidence: documented
  basis: github.com/taraprakash06/Literary-Events-Calendar (src/lib/busboys-poets-client.ts)

- id: alamo-drafthouse
  url: https://drafthouse.com/s/mother/v2/schedule/market/dc-metro-area
  venues: [alamo-drafthouse-dc-bryant-street, alamo-drafthouse-crystal-city]
  role: venue
  evidence: documented
  basis: github.com/juliangp98/Cinema-Club-DC (backend/scrapers/alamo.py)

- id: visit-alexandria
  url: https://visitalexandria.com/wp-json/ical/v1/events/all
  venues:
    [
      george-washington-masonic-national-memorial,
      alexandria-history-museum-at-the-lyceum,
      woodlawn-and-pope-leighey-house,
      george-washingtons-mount-vernon,
      principle-gallery,
      christ-church-alexandria,
      lloyd-house,
    ]
  evidence: replayed
  basis: github.com/dstillman76/capital-weather-events
  mixed: true

- id: ticketmaster
  url: https://app.ticketmaster.com/discovery/v2/events.json?classificationName=-sports&venueId=KovZpa3rme,KovZpZA6tFlA,KovZ917A5LV,KovZ917AJ17,KovZpZAJ6nlA,KovZ917AJfx,rZ7HnEZ173pqg,KovZpZAadt7A,KovZpZAEetJA,KovZpZAtvJeA,ZFr9jZea1F,KovZpZA1tInA,KovZpZAE76EA,KovZpZAEk6JA,KovZpZA1JkvA,KovZpZAJv7aA,KovZpaKdYe,KovZpaKuJe,KovZpZAa1eEA,ZFr9jZak17,KovZpZA1JAFA
  venues:
    [
      birchmere,
      fillmore-silver-spring,
      theater-at-mgm-national-harbor,
      capital-one-hall,
      tally-ho-theater,
      echostage,
      filene-center-at-wolf-trap,
      barns-at-wolf-trap,
      state-theatre,
      eaglebank-arena,
      jiffy-lube-live,
      merriweather-post-pavilion,
      warner-theatre,
      dar-constitution-hall,
      capital-one-arena,
      lisner-auditorium,
      kennedy-center,
    ]
  role: tickets
  evidence: replayed
  basis: github.com/ibcoleman/districtlive-server, github.com/judell/community-calendar
  apiKey: { variable: TICKETMASTER_API_KEY, parameter: apikey }
  note: Only halls with no known feed of their own are asked for, since a search stops at 1,000 results.

- id: alexandria-library
  url: https://alexandria.libnet.info/eeventcaldata
  venues: [beatley-central-library]
  role: venue
  evidence: documented
  basis: github.com/yunkewang/nova-kids for the host and its branches, github.com/jenkur86-afk/funhive-web for Communico's fixed path
  mixed: true
  skipTitles: story ?time

- id: arlington-public-library
  url: https://arlingtonva.libcal.com/ajax/calendar/list?c=12881
  venues: [arlington-central-library]
  role: venue
  evidence: documented
  basis: github.com/yunkewang/nova-kids (scrapers/arlington_library.py)
  mixed: true
  skipTitles: story ?time

- id: fairfax-county-public-library
  url: https://librarycalendar.fairfaxcounty.gov/ajax/calendar/list?c=6524
  venues:
    [
      city-of-fairfax-regional-library,
      centreville-regional-library,
      herndon-fortnightly-library,
      sherwood-regional-library,
    ]
  role: venue
  evidence: documented
  basis: github.com/yunkewang/nova-kids (scrapers/fairfax_library.py)
  mixed: true
  skipTitles: story ?time

- id: loudoun-county-public-library
  url: https://loudoun.libnet.info/eeventcaldata
  venues:
    [
      ashburn-library,
      brambleton-library,
      cascades-library,
      sterling-library,
      gum-spring-library,
      rust-library,
    ]
  role: venue
  evidence: documented
  basis: github.com/yunkewang/nova-kids for the host and its branches, github.com/jenkur86-afk/funhive-web for Communico's fixed path
  mixed: true
  skipTitles: story ?time

- id: montgomery-county-public-libraries
  url: https://mcpl.libnet.info/eeventcaldata
  venues: [silver-spring-library, rockville-memorial-library, wheaton-library]
  role: venue
  evidence: documented
  basis: github.com/taraprakash06/Literary-Events-Calendar (src/lib/mcpl-libnet.ts)
  mixed: true
  skipTitles: story ?time

- id: bethesda-urban-partnership
  url: https://www.bethesda.org/wp-json/tribe/events/v1/events
  venues: [music-center-at-strathmore, bethesda-theater, triangle-art-studios]
  evidence: replayed
  basis: github.com/dstillman76/capital-weather-events
  mixed: true

- id: visit-montgomery
  url: https://visitmontgomery.com/wp-json/geodir/v2/events
  venues:
    [
      olney-theatre-center,
      music-center-at-strathmore,
      puppet-co,
      gallery-b,
      peoples-book,
      amy-kaslow-gallery,
      artists-and-makers-studios,
      gaithersburg-community-museum,
      kentlands-mansion,
    ]
  evidence: documented
  basis: github.com/dstillman76/capital-weather-events (tests/fixtures/coverage/mont-next-1.json)
  mixed: true

- id: prince-georges-county-library
  url: https://pgcmls.libnet.info/eeventcaldata
  venues: [hyattsville-library, greenbelt-library, laurel-library]
  role: venue
  evidence: documented
  basis: github.com/jenkur86-afk/funhive-web for the platform, and a public source audit, whose repository is not known, for the host
  mixed: true
  skipTitles: story ?time
  note: The same path on pgcmls.info answers an empty list.

- id: prince-georges-parks
  url: https://www.pgparks.com/wp-json/tribe/events/v1/events
  venues: [brentwood-arts-exchange, riversdale-house-museum, college-park-aviation-museum]
  evidence: replayed
  basis: github.com/dstillman76/capital-weather-events, github.com/davidanderson3/live-events
  mixed: true
  note: It names a building only in a tag. The response that was read had its tags removed.

# DC: known feeds and pages

- id: hirshhorn-museum-and-sculpture-garden
  url: https://hirshhorn.si.edu/wp-json/tribe/events/v1/events
  venue: hirshhorn-museum-and-sculpture-garden
  evidence: documented
  basis: github.com/thomasruntaochen-ops/art_activity_collections, github.com/abuelocarl/tmc-cultural-calendar

- id: national-museum-of-asian-art
  url: https://asia.si.edu/whats-on/events/search/
  venue: national-museum-of-asian-art
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar, github.com/thomasruntaochen-ops/art_activity_collections

- id: asian-art-exhibitions
  url: https://asia.si.edu/whats-on/exhibitions/
  venue: national-museum-of-asian-art
  evidence: documented
  basis: github.com/ozayn/planner
  genres: [Exhibition]
  note: Read as a plain page, which has not been tried on this one.

- id: african-art-exhibitions
  url: https://africa.si.edu/exhibitions/current-exhibitions/
  venue: national-museum-of-african-art
  evidence: documented
  basis: github.com/ozayn/planner
  genres: [Exhibition]
  note: Read as a plain page, which has not been tried on this one.

- id: national-museum-of-african-american-history-and-culture
  url: https://nmaahc.si.edu/events
  venue: national-museum-of-african-american-history-and-culture
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: national-museum-of-american-history
  url: https://americanhistory.si.edu/events/calendar
  venue: national-museum-of-american-history
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: national-museum-of-natural-history
  url: https://naturalhistory.si.edu/events
  venue: national-museum-of-natural-history
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: national-museum-of-the-american-indian
  url: https://www.trumba.com/calendars/american-indian-museum.json
  venue: national-museum-of-the-american-indian
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: national-air-and-space-museum
  url: https://airandspace.si.edu/whats-on/events
  venue: national-air-and-space-museum
  venues: [steven-f-udvar-hazy-center]
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: united-states-holocaust-memorial-museum
  url: https://5d2qbr1cok.execute-api.us-east-1.amazonaws.com/prod/events
  venue: united-states-holocaust-memorial-museum
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar (scrapers/ushmm_scraper.py)
  note: The address that the museum's online calendar loads.

- id: national-archives-museum
  url: https://www.eventbrite.com/o/national-archives-104154113721
  venue: national-archives-museum
  evidence: documented
  basis: github.com/ozayn/planner

- id: american-art-exhibitions
  url: https://americanart.si.edu/exhibitions
  venue: smithsonian-american-art-museum
  evidence: documented
  basis: github.com/ozayn/planner
  genres: [Exhibition]
  note: Read as a plain page, which has not been tried on this one. The Renwick's exhibitions are on it too, and may be placed at the main building.

- id: portrait-gallery-exhibitions
  url: https://npg.si.edu/whats-on/current-exhibitions
  venue: national-portrait-gallery
  evidence: documented
  basis: github.com/ozayn/planner
  genres: [Exhibition]
  note: Read as a plain page, which has not been tried on this one.

- id: national-building-museum
  url: https://nbm.org/events/
  venue: national-building-museum
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar, github.com/ozayn/planner

- id: building-museum-exhibitions
  url: https://nbm.org/exhibitions/
  venue: national-building-museum
  evidence: documented
  basis: github.com/ozayn/planner
  genres: [Exhibition]
  note: Read as a plain page, which has not been tried on this one.

- id: sixth-and-i
  url: https://www.sixthandi.org/wp-json/tribe/events/v1/events
  venue: sixth-and-i
  evidence: replayed
  basis: github.com/dllpoliticalintegrity/dc-events-digest, github.com/davidanderson3/live-events
  mixed: true

- id: johns-hopkins-university-bloomberg-center
  url: https://www.eventbrite.com/o/johns-hopkins-university-bloomberg-center-73707313643
  venue: johns-hopkins-university-bloomberg-center
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: national-museum-of-women-in-the-arts
  url: https://nmwa.org/wp-json/wp/v2/event
  venue: national-museum-of-women-in-the-arts
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar, github.com/emanstof-png/event-feed

- id: dc-improv
  url: https://dcimprov-com.seatengine.com/calendar
  venue: dc-improv
  evidence: documented
  basis: github.com/gioe/laughtrack, github.com/ajn123/touchGrassDCSST

- id: eaton-dc
  url: https://www.eventbrite.com/o/eaton-dc-17606335636
  venue: eaton-dc
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: sultan-qaboos-cultural-center
  url: https://www.eventbrite.com/o/38833977203
  venue: sultan-qaboos-cultural-center
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: church-of-the-epiphany
  url: https://epiphanydc.org/events/category/epiphany-tuesday-concert-series/?ical=1
  venue: church-of-the-epiphany
  evidence: documented
  basis: github.com/judell/community-calendar
  genres: [Concert]

- id: japan-information-and-culture-center
  url: https://www.eventbrite.com/o/10807307274
  venue: japan-information-and-culture-center
  evidence: documented
  basis: github.com/ozayn/planner
  mayBeEmpty: true

- id: house-of-sweden
  url: https://www.eventbrite.com/o/embassy-of-sweden-washington-dc-1856264527
  venue: house-of-sweden
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: la-maison-francaise
  url: https://media.franceintheus.org/events/?ical=1
  venue: la-maison-francaise
  evidence: documented
  basis: github.com/emanstof-png/event-feed
  mixed: true
  mayBeEmpty: true

- id: phillips-collection
  url: https://www.phillipscollection.org/events
  venue: phillips-collection
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar, github.com/emanstof-png/event-feed

- id: dupont-underground
  url: https://www.eventbrite.com/o/dupont-underground-102311213091
  venue: dupont-underground
  evidence: documented
  basis: github.com/ozayn/planner

- id: edlavitch-dcjcc
  url: https://www.edcjcc.org/events/?ical=1
  venue: theater-j
  evidence: documented
  basis: github.com/emanstof-png/event-feed
  mixed: true

- id: comedy-loft-of-dc
  url: https://www.dccomedyloft.com/events
  venue: comedy-loft-of-dc
  evidence: documented
  basis: github.com/gioe/laughtrack, github.com/ajn123/touchGrassDCSST

- id: kramers
  url: https://www.eventbrite.com/o/kramers-12998924955
  venue: kramers
  evidence: documented
  basis: github.com/ozayn/planner, github.com/emanstof-png/event-feed

- id: korean-cultural-center-washington-dc
  url: https://www.eventbrite.com/o/korean-cultural-center-washington-dc-30268623512
  venue: korean-cultural-center-washington-dc
  evidence: documented
  basis: github.com/ozayn/planner
  mayBeEmpty: true

- id: italian-cultural-institute-of-washington
  url: https://www.eventbrite.com/o/italian-cultural-institute-of-washington-3947489343
  venue: italian-cultural-institute-of-washington
  evidence: documented
  basis: github.com/ozayn/planner

- id: embassy-of-finland
  url: https://www.eventbrite.com/o/embassy-of-finland-25380847919
  venue: embassy-of-finland
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: washington-improv-theater
  url: https://www.eventbrite.com/o/washington-improv-theater-36989898383
  venue: washington-improv-theater
  evidence: documented
  basis: github.com/ozayn/planner

- id: goethe-institut-washington
  url: https://www.goethe.de/ins/us/en/rss/was/ver.rss
  venue: goethe-institut-washington
  evidence: documented
  basis: github.com/emanstof-png/event-feed
  mixed: true
  mayBeEmpty: true

- id: 930-club
  url: https://www.930.com/
  venue: 930-club
  evidence: replayed
  basis: github.com/Jmetcalf26/jmetcalf26.github.io, github.com/dllpoliticalintegrity/dc-events-digest

- id: atlantis
  url: https://theatlantis.com/
  venue: atlantis
  evidence: replayed
  basis: github.com/dllpoliticalintegrity/dc-events-digest, github.com/gsooter/greenroom

- id: black-cat
  url: https://www.blackcatdc.com/schedule.html
  venue: black-cat
  evidence: replayed
  basis: github.com/Jmetcalf26/jmetcalf26.github.io, github.com/gsooter/greenroom

- id: lincoln-theatre
  url: https://www.thelincolndc.com/
  venue: lincoln-theatre
  evidence: replayed
  basis: github.com/dllpoliticalintegrity/dc-events-digest, github.com/gsooter/greenroom

- id: dc9
  url: https://dc9.club/api/plot/v1/listings?currentpage=1&notLoaded=false&listingsPerPage=100&_locale=user
  venue: dc9
  evidence: replayed
  basis: github.com/Jmetcalf26/jmetcalf26.github.io, github.com/gsooter/greenroom

- id: howard-theatre
  url: https://www.unionstagepresents.com/the-howard/shows
  venue: howard-theatre
  evidence: replayed
  basis: github.com/bartlettjude/usp-store

- id: flash
  url: https://www.flashdc.com/schedule
  venue: flash
  evidence: documented
  basis: github.com/judell/community-calendar

- id: madams-organ
  url: https://madamsorgan.com/events/feed/
  venue: madams-organ
  evidence: documented
  basis: github.com/judell/community-calendar

- id: spain-arts-and-culture
  url: https://www.spainculture.us/city/washington-dc/feed/
  venue: spain-arts-and-culture
  evidence: documented
  basis: github.com/emanstof-png/event-feed

- id: suns-cinema
  url: https://sunscinema.com/
  venue: suns-cinema
  evidence: replayed
  basis: github.com/defrank1/dc-film

- id: rhizome-dc
  url: https://www.rhizomedc.org/new-events
  venue: rhizome-dc
  evidence: documented
  basis: github.com/dllpoliticalintegrity/dc-events-digest, github.com/davidanderson3/live-events

- id: songbyrd-music-house
  url: https://dice.fm/venue/songbyrd-r58r
  venue: songbyrd-music-house
  evidence: documented
  basis: github.com/gsooter/greenroom
  note: Its own site has refused other collectors.

- id: national-postal-museum
  url: https://www.trumba.com/calendars/published-calendars-npm.json
  venue: national-postal-museum
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: byrdland
  url: https://dice.fm/venue/byrdland-wo3n
  venue: byrdland
  evidence: documented
  basis: github.com/gsooter/greenroom

- id: pocket
  url: https://thepocket.7drumcity.com/shows-preview
  venue: pocket
  evidence: documented
  basis: github.com/judell/community-calendar, github.com/Jmetcalf26/jmetcalf26.github.io

- id: berhta
  url: https://dice.fm/venue/berhta-8emn5
  venue: berhta
  evidence: documented
  basis: github.com/gsooter/greenroom

- id: pie-shop
  url: https://www.pieshopdc.com/shows
  venue: pie-shop
  evidence: documented
  basis: github.com/gsooter/greenroom, github.com/Jmetcalf26/jmetcalf26.github.io

- id: library-of-congress
  url: https://www.loc.gov/events/
  venue: library-of-congress
  evidence: documented
  basis: github.com/defrank1/dc-film
  mixed: true
  note: Slow, and one project met a bot check.

- id: hill-center
  url: https://www.hillcenterdc.org/wp-json/tribe/events/v1/events
  venue: hill-center
  evidence: documented
  basis: github.com/emanstof-png/event-feed
  mixed: true

- id: miracle-theatre
  url: https://www.unionstagepresents.com/miracle-theatre/shows
  venue: miracle-theatre
  evidence: replayed
  basis: github.com/bartlettjude/usp-store

- id: miracle-theatre-films
  url: https://themiracletheatre.com/event-category/in-theatre-movies/feed/
  venue: miracle-theatre
  evidence: documented
  basis: github.com/defrank1/dc-film
  genres: [Film]
  mayBeEmpty: true

- id: capital-turnaround
  url: https://www.unionstagepresents.com/capital-turnaround/shows
  venue: capital-turnaround
  evidence: replayed
  basis: github.com/bartlettjude/usp-store

- id: nationals-park
  url: https://www.unionstagepresents.com/nationals-park/shows
  venue: nationals-park
  evidence: replayed
  basis: github.com/bartlettjude/usp-store
  mayBeEmpty: true

- id: anthem
  url: https://www.theanthemdc.com/calendar/
  venue: anthem
  evidence: replayed
  basis: github.com/dllpoliticalintegrity/dc-events-digest, github.com/dan2bit/live-shows

- id: union-stage
  url: https://www.unionstagepresents.com/union-stage/shows
  venue: union-stage
  evidence: replayed
  basis: github.com/bartlettjude/usp-store

- id: pearl-street-warehouse
  url: https://www.unionstagepresents.com/pearl-street/shows
  venue: pearl-street-warehouse
  evidence: replayed
  basis: github.com/bartlettjude/usp-store

- id: international-spy-museum
  url: https://www.spymuseum.org/calendar/
  venue: international-spy-museum
  evidence: documented
  basis: github.com/abuelocarl/tmc-cultural-calendar

- id: embassy-of-switzerland
  url: https://www.eventbrite.com/o/embassy-of-switzerland-in-the-usa-29752613551
  venue: embassy-of-switzerland
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: austrian-cultural-forum-washington
  url: https://www.acfdc.org/events
  venue: austrian-cultural-forum-washington
  evidence: documented
  basis: github.com/emanstof-png/event-feed, github.com/ozayn/planner

- id: embassy-of-the-netherlands
  url: https://www.eventbrite.com/o/embassy-of-the-kingdom-of-the-netherlands-32846230335
  venue: embassy-of-the-netherlands
  evidence: documented
  basis: github.com/ozayn/planner
  mixed: true
  mayBeEmpty: true

- id: politics-and-prose
  url: https://politics-prose.com/events/calendar
  venue: politics-and-prose
  venues: [politics-and-prose-at-the-wharf, politics-and-prose-at-union-market]
  evidence: documented
  basis: github.com/taraprakash06/Literary-Events-Calendar (src/lib/politics-prose-client.ts)
  note: One project reads it under its own name, and another was refused.

- id: comet-ping-pong
  url: https://calendar.rediscoverfirebooking.com/cpp-shows-preview
  venue: comet-ping-pong
  evidence: documented
  basis: github.com/gsooter/greenroom

- id: avalon-theatre
  url: https://prod5.agileticketing.net/websales/feed.ashx?guid=ebe3acab-05c7-4109-9a69-78d1846b26af
  venue: avalon-theatre
  evidence: documented
  basis: github.com/juliangp98/Cinema-Club-DC (backend/scrapers/avalon.py)

# DC: found at run time. A site of many places has `venues` and no `venue`

- id: national-gallery-of-art
  url: https://www.nga.gov/calendar
  venue: national-gallery-of-art
  evidence: discovered
  note: Other projects report that it refuses plain requests. Ask it for a feed.

- id: united-states-botanic-garden
  url: https://www.usbg.gov/
  venue: united-states-botanic-garden
  evidence: discovered
  mixed: true

- id: capital-jewish-museum
  url: https://capitaljewishmuseum.org/
  venue: capital-jewish-museum
  evidence: discovered

- id: shakespearetheatre
  url: https://www.shakespearetheatre.org/
  venues: [shakespeare-theatre-company-harman-hall, shakespeare-theatre-company-klein-theatre]
  role: venue
  evidence: discovered

- id: woolly-mammoth-theatre-company
  url: https://www.woollymammoth.net/
  venue: woolly-mammoth-theatre-company
  evidence: discovered

- id: fords-theatre
  url: https://fords.org/
  venue: fords-theatre
  evidence: discovered

- id: capital-one-arena
  url: https://www.capitalonearena.com/events/
  venue: capital-one-arena
  evidence: discovered
  mixed: true

- id: regal-gallery-place
  url: https://www.regmovies.com/theatres/regal-gallery-place-4dx-1551
  venue: regal-gallery-place
  evidence: discovered

- id: touchstone-gallery
  url: https://www.touchstonegallery.com/
  venue: touchstone-gallery
  evidence: discovered

- id: planet-word
  url: https://planetwordmuseum.org/calendar/
  venue: planet-word
  evidence: discovered

- id: national-geographic-museum-of-exploration
  url: https://moe.nationalgeographic.org/
  venue: national-geographic-museum-of-exploration
  evidence: discovered

- id: milken-center-for-advancing-the-american-dream
  url: https://www.mcaad.org/
  venue: milken-center-for-advancing-the-american-dream
  evidence: discovered
  mixed: true

- id: idb-artlac-gallery
  url: https://www.iadb.org/en/who-we-are/topics/art-and-culture
  venue: idb-artlac-gallery
  evidence: discovered

- id: national-theatre
  url: https://www.broadwayatthenational.com/shows/
  venue: national-theatre
  evidence: discovered

- id: warner-theatre
  url: https://www.warnertheatredc.com/shows
  venue: warner-theatre
  evidence: discovered

- id: hamilton-live
  url: https://live.thehamiltondc.com/
  venue: hamilton-live
  evidence: discovered

- id: kennedy-center
  url: https://www.kennedy-center.org/whats-on/calendar/
  venue: kennedy-center
  evidence: discovered
  note: Other projects report that it refuses plain requests. Ask it for a feed.

- id: lisner-auditorium
  url: https://lisner.gwu.edu/
  venue: lisner-auditorium
  evidence: discovered

- id: dar-constitution-hall
  url: https://www.dar.org/constitution-hall/performance-events/
  venue: dar-constitution-hall
  evidence: discovered

- id: george-washington-university-museum-and-the-textile-museum
  url: https://museum.gwu.edu/
  venue: george-washington-university-museum-and-the-textile-museum
  evidence: discovered

- id: art-museum-of-the-americas
  url: https://museum.oas.org/
  venue: art-museum-of-the-americas
  evidence: discovered

- id: luther-w-brady-art-gallery
  url: https://bradygallery.gwu.edu/
  venue: luther-w-brady-art-gallery
  evidence: discovered

- id: arts-club-of-washington
  url: https://www.artsclubofwashington.org/events
  venue: arts-club-of-washington
  evidence: discovered

- id: cultural-programs-of-the-national-academy-of-sciences
  url: https://www.cpnas.org/
  venue: cultural-programs-of-the-national-academy-of-sciences
  evidence: discovered

- id: dumbarton-oaks
  url: https://www.doaks.org/
  venue: dumbarton-oaks
  evidence: discovered

- id: tudor-place
  url: https://tudorplace.org/
  venue: tudor-place
  evidence: discovered
  mixed: true

- id: dumbarton-concerts
  url: https://dumbartonconcerts.org/
  venue: dumbarton-concerts
  evidence: discovered
  mayBeEmpty: true

- id: georgetown-university-art-galleries
  url: https://guartgalleries.org/
  venue: georgetown-university-art-galleries
  evidence: discovered

- id: amc-georgetown-14
  url: https://www.amctheatres.com/movie-theatres/washington-d-c/amc-georgetown-14
  venue: amc-georgetown-14
  evidence: discovered

- id: iaa-at-hillyer
  url: https://athillyer.org/hillyer-events/
  venue: iaa-at-hillyer
  evidence: discovered

- id: keegan-theatre
  url: https://keegantheatre.com/
  venue: keegan-theatre
  evidence: discovered

- id: theater-j
  url: https://theaterj.org/
  venue: theater-j
  evidence: discovered

- id: heurich-house-museum
  url: https://heurichhouse.org/
  venue: heurich-house-museum
  evidence: discovered
  mixed: true

- id: anderson-house
  url: https://www.americanrevolutioninstitute.org/
  venue: anderson-house
  evidence: discovered

- id: o-museum-in-the-mansion
  url: https://www.omuseum.org/
  venue: o-museum-in-the-mansion
  evidence: discovered

- id: middle-east-institute-arts-and-culture-center
  url: https://www.mei.edu/arts-culture
  venue: middle-east-institute-arts-and-culture-center
  evidence: discovered
  mixed: true

- id: tabard-inn
  url: https://www.tabardinn.com/upcoming_events/
  venue: tabard-inn
  evidence: discovered
  mixed: true

- id: alliance-francaise
  url: https://francedc.org/events
  venue: alliance-francaise
  evidence: discovered
  mixed: true

- id: studio-theatre
  url: https://www.studiotheatre.org/
  venue: studio-theatre
  evidence: discovered

- id: transformer
  url: https://www.transformerdc.org/
  venue: transformer
  evidence: discovered

- id: liszt-institute-washington
  url: https://culture.hu/us/washington
  venue: liszt-institute-washington
  evidence: discovered

- id: jojo-restaurant-and-bar
  url: https://www.jojodc.com/
  venue: jojo-restaurant-and-bar
  evidence: discovered

- id: hamiltonian-artists
  url: https://hamiltonianartists.org/
  venue: hamiltonian-artists
  evidence: discovered

- id: joan-hisaoka-healing-arts-gallery
  url: https://smithcenter.org/art-gallery
  venue: joan-hisaoka-healing-arts-gallery
  evidence: discovered
  mixed: true

- id: room-808
  url: https://www.room808dc.com/
  venue: room-808
  evidence: discovered

- id: howard-university-gallery-of-art
  url: https://finearts.howard.edu/gallery-art
  venue: howard-university-gallery-of-art
  evidence: discovered

- id: dc-history-center
  url: https://dchistory.org/
  venue: dc-history-center
  evidence: discovered

- id: sankofa-video-books-and-cafe
  url: https://www.sankofa.com/
  venue: sankofa-video-books-and-cafe
  evidence: discovered

- id: dc-arts-center
  url: https://www.dcartscenter.org/
  venue: dc-arts-center
  evidence: discovered

- id: bossa-bistro-lounge
  url: https://bossadc.com/events/
  venue: bossa-bistro-lounge
  evidence: discovered

- id: lost-city-books
  url: https://lostcitybookstore.com/
  venue: lost-city-books
  evidence: discovered
  note: Other projects report that it refuses plain requests. Ask it for a feed.

- id: meridian-international-center
  url: https://meridian.org/
  venue: meridian-international-center
  evidence: discovered
  mixed: true

- id: gala-hispanic-theatre
  url: https://www.galatheatre.org/
  venue: gala-hispanic-theatre
  evidence: discovered

- id: mexican-cultural-institute
  url: https://instituteofmexicodc.org/index.php/events
  venue: mexican-cultural-institute
  evidence: discovered

- id: wonderland-ballroom
  url: http://www.thewonderlandballroom.com/shows-and-events/
  venue: wonderland-ballroom
  evidence: discovered
  mixed: true

- id: dance-loft-on-14
  url: https://www.danceloft14.org/
  venue: dance-loft-on-14
  evidence: discovered

- id: president-lincolns-cottage
  url: https://www.lincolncottage.org/
  venue: president-lincolns-cottage
  evidence: discovered

- id: takoma-station-tavern
  url: https://takomastation.com/
  venue: takoma-station-tavern
  evidence: discovered

- id: dance-place
  url: https://www.danceplace.org/
  venue: dance-place
  evidence: discovered

- id: hartke-theatre
  url: https://drama.catholic.edu/
  venue: hartke-theatre
  evidence: discovered

- id: angelika-pop-up-at-union-market
  url: https://angelikafilmcenter.com/popup
  venue: angelika-pop-up-at-union-market
  evidence: discovered
  note: Its listings are loaded by script, so expect none. Ask it for a feed.

- id: linda-k-jordan-gallery
  url: https://gallaudet.edu/art-and-media-design/linda-k-jordan-gallery
  venue: linda-k-jordan-gallery
  evidence: discovered

- id: echostage
  url: https://echostage.com/all-events/
  venue: echostage
  evidence: discovered

- id: culture-dc
  url: https://www.culturedc.com/events
  venue: culture-dc
  evidence: discovered

- id: atlas-performing-arts-center
  url: https://www.atlasarts.org/
  venue: atlas-performing-arts-center
  evidence: discovered

- id: solid-state-books
  url: https://www.solidstatebooksdc.com/
  venue: solid-state-books
  evidence: discovered

- id: folger-shakespeare-library
  url: https://www.folger.edu/whats-on/
  venue: folger-shakespeare-library
  evidence: discovered

- id: capitol-hill-arts-workshop
  url: https://chaw.org/
  venue: capitol-hill-arts-workshop
  evidence: discovered

- id: east-city-bookshop
  url: https://www.eastcitybookshop.com/
  venue: east-city-bookshop
  evidence: discovered
  note: Its listings are loaded by script, so expect none. Ask it for a feed.

- id: mr-henrys
  url: https://mrhenrysdc.com/
  venue: mr-henrys
  evidence: discovered

- id: arena-stage
  url: https://www.arenastage.org/tickets/calendar/
  venue: arena-stage
  evidence: discovered

- id: rubell-museum-dc
  url: https://rubellmuseum.org/
  venues: [rubell-museum-dc]
  role: venue
  evidence: discovered

- id: artechouse-dc
  url: https://www.artechouse.com/
  venues: [artechouse-dc]
  role: venue
  evidence: discovered

- id: museum-of-the-bible
  url: https://www.museumofthebible.org/
  venue: museum-of-the-bible
  evidence: discovered
  mixed: true

- id: westminster-presbyterian-church
  url: https://westminsterdc.org/
  venue: westminster-presbyterian-church
  evidence: discovered
  mixed: true

- id: anacostia-arts-center
  url: https://www.anacostiaartscenter.com/
  venue: anacostia-arts-center
  evidence: discovered
  mixed: true

- id: go-go-museum-and-cafe
  url: https://www.gogomuseumcafe.com/events/list/
  venue: go-go-museum-and-cafe
  evidence: discovered

- id: thearc-theater
  url: https://www.thearcdc.org/
  venue: thearc-theater
  evidence: discovered
  mixed: true

- id: sycamore-and-oak
  url: https://www.sycamoreandoak.com/events
  venue: sycamore-and-oak
  evidence: discovered
  mixed: true

- id: washington-national-cathedral
  url: https://cathedral.org/calendar/
  venue: washington-national-cathedral
  evidence: discovered
  mixed: true

- id: hillwood-estate-museum-and-gardens
  url: https://hillwoodmuseum.org/events
  venue: hillwood-estate-museum-and-gardens
  evidence: discovered

- id: american-university-museum-at-the-katzen-arts-center
  url: https://www.american.edu/cas/museum
  venue: american-university-museum-at-the-katzen-arts-center
  evidence: discovered
  note: Other projects report that it refuses plain requests. Ask it for a feed.

- id: greenberg-theatre
  url: https://www.american.edu/arts
  venues: [greenberg-theatre]
  role: venue
  evidence: discovered
  note: Other projects report that it refuses plain requests. Ask it for a feed.

- id: kreeger-museum
  url: https://www.kreegermuseum.org/
  venue: kreeger-museum
  evidence: discovered

- id: palisades-hub
  url: https://www.palisadeshub.org/
  venue: palisades-hub
  evidence: discovered
  mixed: true

# Northern Virginia: known feeds and pages

- id: galactic-panther
  url: https://www.eventbrite.com/o/galactic-panther-art-gallery-43341158153
  venue: galactic-panther
  evidence: documented
  basis: github.com/dan2bit/live-shows

- id: arlington-cinema-and-drafthouse
  url: https://www.arlingtondrafthouse.com/events
  venue: arlington-cinema-and-drafthouse
  evidence: documented
  basis: github.com/gioe/laughtrack, github.com/foreignerbr92/nova-things-to-do

- id: jammin-java
  url: https://www.unionstagepresents.com/jammin-java/shows
  venue: jammin-java
  evidence: replayed
  basis: github.com/bartlettjude/usp-store

# Northern Virginia: found at run time. A site of many places has `venues` and no `venue`

- id: torpedo-factory-art-center
  url: https://torpedofactory.org/
  venue: torpedo-factory-art-center
  evidence: discovered

- id: athenaeum
  url: https://www.nvfaa.org/
  venue: athenaeum
  evidence: discovered

- id: alexandria-black-history-museum
  url: https://www.alexandriava.gov/BlackHistory
  venue: alexandria-black-history-museum
  evidence: discovered

- id: little-theatre-of-alexandria
  url: https://www.thelittletheatre.com/
  venue: little-theatre-of-alexandria
  evidence: discovered

- id: old-town-books
  url: https://www.oldtownbooks.com/
  venue: old-town-books
  evidence: discovered

- id: amc-hoffman-center-22
  url: https://www.amctheatres.com/movie-theatres/washington-d-c/amc-hoffman-center-22
  venue: amc-hoffman-center-22
  evidence: discovered

- id: birchmere
  url: https://www.birchmere.com/calendar/
  venue: birchmere
  evidence: discovered

- id: del-ray-artisans
  url: https://delrayartisans.org/
  venue: del-ray-artisans
  evidence: discovered

- id: rachel-m-schlesinger-concert-hall-and-arts-center
  url: https://www.nvcc.edu/student-life/arts/schlesinger-center
  venue: rachel-m-schlesinger-concert-hall-and-arts-center
  evidence: discovered

- id: galaxy-hut
  url: https://www.galaxyhut.com/
  venue: galaxy-hut
  evidence: discovered

- id: renegade
  url: https://renegadeva.com/
  venue: renegade
  evidence: discovered

- id: museum-of-contemporary-art-arlington
  url: https://mocaarlington.org/events/
  venue: museum-of-contemporary-art-arlington
  evidence: discovered

- id: masonexhibitions
  url: https://www.masonexhibitions.org/
  venues: [mason-exhibitions-arlington, gillespie-gallery-of-art]
  role: venue
  evidence: discovered

- id: arlingtonva
  url: https://www.arlingtonva.us/
  venues: [lubber-run-amphitheater, gunston-arts-center]
  role: venue
  evidence: discovered
  mixed: true

- id: regal-ballston-quarter
  url: https://www.regmovies.com/theatres/regal-ballston-quarter-0296
  venue: regal-ballston-quarter
  evidence: discovered

- id: signature-theatre
  url: https://www.sigtheatre.org/shows-and-events
  venue: signature-theatre
  evidence: discovered

- id: thomas-jefferson-community-theatre
  url: https://thearlingtonplayers.org/
  venue: thomas-jefferson-community-theatre
  evidence: discovered

- id: state-theatre
  url: https://www.thestatetheatre.com/
  venue: state-theatre
  evidence: discovered

- id: creative-cauldron
  url: https://www.creativecauldron.org/
  venue: creative-cauldron
  evidence: discovered

- id: falls-church-arts
  url: https://www.fallschurcharts.org/
  venue: falls-church-arts
  evidence: discovered

- id: jvs-restaurant
  url: https://www.jvsrestaurant.com/calendar
  venue: jvs-restaurant
  evidence: discovered

- id: one-more-page-books
  url: https://www.onemorepagebooks.com/
  venue: one-more-page-books
  evidence: discovered

- id: angelika-film-center-mosaic
  url: https://angelikafilmcenter.com/mosaic
  venue: angelika-film-center-mosaic
  evidence: discovered
  note: Its listings are loaded by script, so expect none. Ask it for a feed.

- id: alden
  url: https://mcleancenter.org/
  venue: alden
  evidence: discovered
  mixed: true

- id: mclean-project-for-the-arts
  url: https://www.mpaart.org/
  venue: mclean-project-for-the-arts
  evidence: discovered

- id: capital-one-hall
  url: https://www.capitalonehall.com/events/
  venue: capital-one-hall
  evidence: discovered

- id: 1st-stage
  url: https://1ststage.org/
  venue: 1st-stage
  evidence: discovered

- id: starr-hill-tysons
  url: https://www.starrhilltysons.com/events
  venue: starr-hill-tysons
  evidence: discovered

- id: wolftrap
  url: https://www.wolftrap.org/calendar/
  venues: [filene-center-at-wolf-trap, barns-at-wolf-trap]
  role: venue
  evidence: discovered

- id: bards-alley-bookshop
  url: https://www.bardsalley.com/
  venue: bards-alley-bookshop
  evidence: discovered

- id: centerstage-at-reston-community-center
  url: https://restoncommunitycenter.com/
  venue: centerstage-at-reston-community-center
  evidence: discovered
  mixed: true

- id: tephra-institute-of-contemporary-art
  url: https://www.tephraica.org/
  venue: tephra-institute-of-contemporary-art
  evidence: discovered

- id: reston-museum
  url: https://www.restonmuseum.org/
  venue: reston-museum
  evidence: discovered

- id: nextstop-theatre-company
  url: https://www.nextstoptheatre.org/
  venue: nextstop-theatre-company
  evidence: discovered

- id: center-for-the-arts-at-george-mason-university
  url: https://cfa.gmu.edu/events
  venue: center-for-the-arts-at-george-mason-university
  evidence: discovered

- id: eaglebank-arena
  url: https://www.eaglebankarena.com/events
  venue: eaglebank-arena
  evidence: discovered
  mixed: true

- id: cinema-arts-theatre
  url: https://www.cinemaartstheatre.com/
  venue: cinema-arts-theatre
  evidence: discovered

- id: workhouse-arts-center
  url: https://www.workhousearts.org/calendar
  venue: workhouse-arts-center
  evidence: discovered
  mixed: true

- id: george-washingtons-mount-vernon
  url: https://www.mountvernon.org/
  venue: george-washingtons-mount-vernon
  evidence: discovered
  mixed: true

- id: tally-ho-theater
  url: https://tallyhotheater.com/events/
  venue: tally-ho-theater
  evidence: discovered

- id: loudoun-museum
  url: https://www.loudounmuseum.org/
  venue: loudoun-museum
  evidence: discovered

- id: alamo-drafthouse-one-loudoun
  url: https://drafthouse.com/
  venues: [alamo-drafthouse-one-loudoun]
  role: venue
  evidence: discovered

- id: franklin-park-arts-center
  url: https://www.franklinparkartscenter.org/
  venue: franklin-park-arts-center
  evidence: discovered

- id: national-sporting-library-and-museum
  url: https://nationalsporting.org/
  venue: national-sporting-library-and-museum
  evidence: discovered

- id: hylton-performing-arts-center
  url: https://hylton.calendar.gmu.edu/
  venue: hylton-performing-arts-center
  evidence: discovered

- id: artfactory
  url: https://www.virginiaartfactory.org/
  venue: artfactory
  evidence: discovered

- id: manassas-museum
  url: https://www.manassasva.gov/
  venues: [manassas-museum]
  role: venue
  evidence: discovered
  mixed: true

- id: jiffy-lube-live
  url: https://www.jiffylubelive.com/shows
  venue: jiffy-lube-live
  evidence: discovered
  mayBeEmpty: true

- id: national-museum-of-the-marine-corps
  url: https://www.usmcmuseum.com/
  venue: national-museum-of-the-marine-corps
  evidence: discovered
  mixed: true

# Maryland: known feeds and pages

- id: afi-silver-theatre-and-cultural-center
  url: https://silver.afi.com/calendar/
  venue: afi-silver-theatre-and-cultural-center
  evidence: replayed
  basis: github.com/defrank1/dc-film

- id: peoples-book
  url: https://peoplesbooktakoma.com/wp-json/tribe/events/v1/events
  venue: peoples-book
  evidence: documented
  basis: github.com/emanstof-png/event-feed

- id: bethesda-theater
  url: https://www.bethesdatheater.com/
  venue: bethesda-theater
  evidence: documented
  basis: github.com/gsooter/greenroom
  note: Read as a plain page, which has not been tried on this one.

- id: writers-center
  url: https://writer.org/wp-json/tribe/events/v1/events?categories=event
  venue: writers-center
  evidence: documented
  basis: github.com/taraprakash06/Literary-Events-Calendar, github.com/emanstof-png/event-feed

- id: glen-echo-park
  url: https://glenechopark.org/events-calendar
  venue: glen-echo-park
  evidence: documented
  basis: github.com/tophe112-source/mapsee-aggregator (mapsee_ingest_glenecho.py)
  skipTitles: ^(silverworks|[\w ]*(studios?|gallery|pottery|glassworks|photoworks))$|ranger|carousel
  note: Over half of its cards are the opening hours of studios. The children's theaters' shows are placed at the park.

- id: joes-movement-emporium
  url: https://www.joesmovement.org/listofevents
  venue: joes-movement-emporium
  evidence: documented
  basis: github.com/davidanderson3/live-events
  mixed: true

- id: clarice-smith-performing-arts-center
  url: https://theclarice.umd.edu/events/calendar
  venue: clarice-smith-performing-arts-center
  evidence: documented
  basis: A public Python collector of University of Maryland events, whose repository's name is not known

# Maryland: found at run time. A site of many places has `venues` and no `venue`

- id: fillmore-silver-spring
  url: https://www.fillmoresilverspring.com/shows
  venue: fillmore-silver-spring
  evidence: discovered

- id: silver-spring-black-box-theatre
  url: https://silverspringblackbox.org/
  venue: silver-spring-black-box-theatre
  evidence: discovered

- id: montgomery-college-cultural-arts-center
  url: https://mcblogs.montgomerycollege.edu/cac
  venue: montgomery-college-cultural-arts-center
  evidence: discovered

- id: king-street-gallery
  url: https://www.montgomerycollege.edu/academics/departments/visual-performing-arts-tpss/gallery-performance-studio-spaces.html
  venue: king-street-gallery
  evidence: discovered

- id: regal-majestic
  url: https://www.regmovies.com/theatres/regal-majestic-1862
  venue: regal-majestic
  evidence: discovered

- id: national-museum-of-health-and-medicine
  url: https://medicalmuseum.health.mil/
  venue: national-museum-of-health-and-medicine
  evidence: discovered
  mixed: true

- id: quarry-house-tavern
  url: https://www.quarryhousetavern.com/music
  venue: quarry-house-tavern
  evidence: discovered

- id: takoma-park-community-center
  url: https://takomaparkmd.gov/
  venues: [takoma-park-community-center]
  role: venue
  evidence: discovered
  mixed: true

- id: round-house-theatre
  url: https://www.roundhousetheatre.org/
  venue: round-house-theatre
  evidence: discovered

- id: imagination-stage
  url: https://imaginationstage.org/
  venue: imagination-stage
  evidence: discovered

- id: landmark-bethesda-row-cinema
  url: https://www.landmarktheatres.com/
  venues: [landmark-bethesda-row-cinema]
  role: venue
  evidence: discovered

- id: adventure-theatre-mtc
  url: https://www.adventuretheatre-mtc.org/on-stage/
  venue: adventure-theatre-mtc
  evidence: discovered

- id: puppet-co
  url: https://thepuppetco.org/
  venue: puppet-co
  evidence: discovered

- id: irish-inn-at-glen-echo
  url: https://irishinnglenecho.com/events/
  venue: irish-inn-at-glen-echo
  evidence: discovered

- id: music-center-at-strathmore
  url: https://www.strathmore.org/events-tickets/in-the-music-center/
  venue: music-center-at-strathmore
  evidence: discovered
  note: One project met a bot check here.

- id: mansion-at-strathmore
  url: https://www.strathmore.org/calendar/
  venues: [mansion-at-strathmore, music-center-at-strathmore]
  role: venue
  evidence: discovered
  note: One project met a bot check here.

- id: hank-dietles-tavern
  url: https://www.hankdietles.net/calendar
  venue: hank-dietles-tavern
  evidence: discovered

- id: josiah-henson-museum-and-park
  url: https://montgomeryparks.org/
  venues: [josiah-henson-museum-and-park]
  role: venue
  evidence: discovered
  mixed: true

- id: visarts
  url: https://www.visartscenter.org/
  venue: visarts
  evidence: discovered

- id: city-of-rockville
  url: https://www.rockvillemd.gov/wp-json/tribe/events/v1/events
  venues: [f-scott-fitzgerald-theatre, glenview-mansion]
  evidence: discovered
  mixed: true
  note: The city's feed is known, but not that it carries these two.

- id: robert-e-parilla-performing-arts-center
  url: https://mcblogs.montgomerycollege.edu/reppac
  venue: robert-e-parilla-performing-arts-center
  evidence: discovered

- id: sarah-silberman-art-gallery
  url: https://www.montgomerycollege.edu/academics/departments/art-rockville/silberman-gallery.html
  venue: sarah-silberman-art-gallery
  evidence: discovered

- id: glenstone
  url: https://www.glenstone.org/
  venue: glenstone
  evidence: discovered

- id: arts-barn
  url: https://www.gaithersburgmd.gov/
  venues: [arts-barn]
  role: venue
  evidence: discovered
  mixed: true

- id: blackrock-center-for-the-arts
  url: https://www.blackrockcenter.org/
  venue: blackrock-center-for-the-arts
  evidence: discovered

- id: olney-theatre-center
  url: https://www.olneytheatre.org/whats-playing
  venue: olney-theatre-center
  evidence: discovered

- id: sandy-spring-museum
  url: https://www.sandyspringmuseum.org/
  venue: sandy-spring-museum
  evidence: discovered

- id: kensington-arts-theatre
  url: https://www.katonline.org/
  venue: kensington-arts-theatre
  evidence: discovered

- id: pyramid-atlantic-art-center
  url: https://pyramidatlanticartcenter.org/
  venue: pyramid-atlantic-art-center
  evidence: discovered

- id: otis-street-arts-project
  url: https://www.otisstreetarts.org/
  venue: otis-street-arts-project
  evidence: discovered

- id: driskell-center
  url: https://driskellcenter.umd.edu/
  venue: driskell-center
  evidence: discovered

- id: university-of-maryland-art-gallery
  url: https://artgallery.umd.edu/
  venue: university-of-maryland-art-gallery
  evidence: discovered

- id: greenbelt-cinema
  url: https://www.greenbeltcinema.org/
  venue: greenbelt-cinema
  evidence: discovered
  note: Its listings are loaded by script, so expect none. Ask it for a feed.

- id: greenbelt-arts-center
  url: https://www.greenbeltartscenter.org/
  venue: greenbelt-arts-center
  evidence: discovered

- id: new-deal-cafe
  url: https://www.newdealcafe.com/events/calendar/
  venue: new-deal-cafe
  evidence: discovered

- id: montpelier-arts-center
  url: https://www.pgparks.com/facilities/montpelier-arts-center
  venue: montpelier-arts-center
  evidence: discovered

- id: laurel-mill-playhouse
  url: https://www.laurelmillplayhouse.org/
  venue: laurel-mill-playhouse
  evidence: discovered

- id: laurel-museum
  url: https://www.laurelhistoricalsociety.org/
  venue: laurel-museum
  evidence: discovered

- id: bowie-center-for-the-performing-arts
  url: https://www.bowiecenter.org/
  venue: bowie-center-for-the-performing-arts
  evidence: discovered

- id: bowie-playhouse
  url: https://www.cityofbowie.org/
  venues: [bowie-playhouse]
  role: venue
  evidence: discovered
  mixed: true

- id: publick-playhouse
  url: https://pgarts.org/publick-playhouse/
  venue: publick-playhouse
  evidence: discovered

- id: center-for-performing-arts-at-prince-georges-community-college
  url: https://www.pgcc.edu/
  venues: [center-for-performing-arts-at-prince-georges-community-college]
  role: venue
  evidence: discovered
  mixed: true

- id: northwest-stadium
  url: https://www.northweststadium.com/
  venue: northwest-stadium
  evidence: discovered
  mixed: true
  mayBeEmpty: true

- id: theater-at-mgm-national-harbor
  url: https://www.mgmnationalharbor.com/en/entertainment/the-theater.html
  venue: theater-at-mgm-national-harbor
  evidence: discovered

- id: harmony-hall-arts-center
  url: https://pgarts.org/
  venues: [harmony-hall-arts-center]
  evidence: discovered
  mixed: true

- id: merriweather-post-pavilion
  url: https://www.merriweathermusic.com/
  venue: merriweather-post-pavilion
  evidence: discovered
  mayBeEmpty: true

- id: tobys-dinner-theatre
  url: https://tobysdinnertheatre.com/
  venue: tobys-dinner-theatre
  evidence: discovered

- id: collective-encore
  url: https://thecollectiveencore.com/calendar-list/calendar/
  venue: collective-encore
  evidence: discovered
