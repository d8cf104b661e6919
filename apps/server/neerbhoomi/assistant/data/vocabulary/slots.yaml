# Words that fill a slot of a question, by kind and code, separated by commas. The names of crops,
# problems, symptoms, schemes and topics come from the knowledge base.

# The first day as an offset from today, and the number of days. Hindi's "kal" and "parso" point
# either way, and so does a weekday: they are listed as future and mirrored for past events.
day:
  "0:1": today, tonight, this morning, this evening, this afternoon, aaj, aj, आज, இன்று, இன்றைய, இன்றைக்கு, இன்னைக்கு, இன்னிக்கு, innaiku, innaikku, inniku, innikku, indru, indraiku
  "1:1": tomorrow, tomorow, tmrw, நாளை, நாளைய, naalai, nalai, naalaikku, nalaiku, naalaiku
  "2:1": day after tomorrow, day after, நாளை மறுநாள், நாளன்னைக்கு, நாளான்னைக்கு, naalai marunaal, naalannaikku
  "-1:1": yesterday, last night, நேற்று, நேத்து, நேற்றைய, nethu, netru, nethiku
  "-2:1": day before yesterday, முந்தாநாள், முந்தா நாள், நேற்று முன்தினம், munthanaal
  "0:7": week, this week, coming days, next few days, hafta, saptah, हफ्ता, सप्ताह, आने वाले दिनों, வாரம், vaaram, varam
  "7:7": next week, agle hafte, agle saptah, अगले हफ्ते, अगले सप्ताह, அடுத்த வாரம், adutha vaaram, adutha varam
  "-14:14": last week, pichle hafte, pichhle hafte, पिछले हफ्ते, पिछले सप्ताह, போன வாரம், கடந்த வாரம், சென்ற வாரம், pona vaaram, pona varam
two_way_day:
  "1": kal, कल
  "2": parso, parson, परसों, परसो
weekday:
  "0": monday, somvar, somwar, सोमवार, திங்கள், திங்கட்கிழமை, திங்கள்கிழமை, thingal
  "1": tuesday, mangalvar, mangalwar, मंगलवार, செவ்வாய், செவ்வாய்க்கிழமை, sevvai
  "2": wednesday, budhvar, budhwar, बुधवार, புதன், புதன்கிழமை, budhan
  "3": thursday, guruvar, guruwar, veervar, गुरुवार, वीरवार, बृहस्पतिवार, வியாழன், வியாழக்கிழமை, viyazhan
  "4": friday, shukravar, shukrawar, शुक्रवार, வெள்ளி, வெள்ளிக்கிழமை, vellikizhamai
  "5": saturday, weekend, shanivar, shaniwar, शनिवार, சனி, சனிக்கிழமை, sanikizhamai
  "6": sunday, ravivar, raviwar, itwar, रविवार, इतवार, ஞாயிறு, ஞாயிற்றுக்கிழமை, nyayiru
past:
  past: ago, did, was, last, past, pichle, pehle, tha, thi, hui, hua, पिछले, पहले, था, थी, हुई, हुआ, முன்பு, முன், கடந்த, பெய்தது, munnadi

negation:
  negation: no, not, dont, wait, but, nahi, nahin, mat, ruko, lekin, नहीं, मत, रुको, रुकिए, लेकिन, இல்லை, இல்ல, வேண்டாம், ஆனால், illa, illai, vendam

# A number word counts only before a unit.
number:
  "-0.25": paune, pauna, पौने, पौना, पौन
  "0.25": sava, sawa, सवा
  "0.5": half, aadha, adha, sadhe, saadhe, आधा, साढ़े, அரை, arai
  "0.75": முக்கால், mukkaal
  "1": one, ek, एक, ஒரு, ஒன்று, oru
  "1.5": dedh, derh, डेढ़, ஒன்றரை, ஒன்னரை, onnarai, ondrarai
  "2": two, do, दो, இரண்டு, ரெண்டு, rendu, irandu
  "2.5": dhai, dhaai, ढाई, अढ़ाई, இரண்டரை, ரெண்டரை, rendarai
  "3": three, teen, tin, तीन, மூன்று, மூணு, moonu, moondru
  "3.5": மூன்றரை, மூணரை, moonarai
  "4": four, char, chaar, चार, நான்கு, நாலு, naalu, naangu
  "4.5": நான்கரை, நாலரை, naalarai
  "5": five, panch, paanch, पाँच, ஐந்து, அஞ்சு, anju, ainthu
  "6": six, chhe, chah, che, छह, छः, छे, ஆறு, aaru
  "7": seven, saat, सात, ஏழு, ezhu
  "8": eight, aath, आठ, எட்டு, ettu
  "9": nine, nau, नौ, ஒன்பது, onbadhu
  "10": ten, das, दस, பத்து, pathu
  "11": eleven, gyarah, ग्यारह, பதினொரு, பதினொன்று
  "12": twelve, barah, बारह, பன்னிரண்டு
  "13": thirteen, terah, तेरह, பதிமூன்று
  "14": fourteen, chaudah, चौदह, பதினான்கு
  "15": fifteen, pandrah, पंद्रह, பதினைந்து
  "16": sixteen, solah, सोलह, பதினாறு
  "17": seventeen, satrah, सत्रह, பதினேழு
  "18": eighteen, atharah, अठारह, பதினெட்டு
  "19": nineteen, unnis, उन्नीस, பத்தொன்பது
  "20": twenty, bees, बीस, இருபது, irubadhu
  "25": pachis, पच्चीस, இருபத்தைந்து
  "30": thirty, tees, तीस, முப்பது, muppadhu
  "40": forty, chalis, चालीस, நாற்பது, naarpadhu
  "45": paintalis, पैंतालीस, நாற்பத்தைந்து
  "50": fifty, pachas, पचास, ஐம்பது, aimbadhu
  "60": sixty, साठ, அறுபது
  "70": seventy, sattar, सत्तर, எழுபது
  "80": eighty, assi, अस्सी, எண்பது
  "90": ninety, nabbe, नब्बे, தொண்ணூறு
unit:
  hour: hour, hr, h, ghanta, घंटा, घण्टा, घन्टा, மணி நேரம், மணிநேரம், mani neram
  minute: minute, min, minat, मिनट, நிமிடம், நிமிஷம், nimisham, nimidam
  millimetre: mm, millimetre, millimeter, मिमी, मिलीमीटर, एमएम, மிமீ, மில்லிமீட்டர்
  centimetre: cm, centimetre, centimeter, सेंटीमीटर, சென்டிமீட்டர்
  inch: inch, इंच, அங்குலம், இன்ச்
  day: day, din, dino, दिन, நாள், நாட்கள், naal, naalla, naalukku
  # Only as an age: "per year" says nothing about the plants.
  year_of_age: year old, yr old, saal ka, saal ke, saal purana, साल का, साल के, साल पुराना, वर्ष का, वर्ष के, வயது, வயசு, வருடம் ஆன, வருஷம் ஆன, vayasu, vayathu
  month_of_age: month old, mahine ka, mahine ke, महीने का, महीने के, महीने पुराना, மாதம் ஆன, மாசம் ஆன
  gram: gram, gm, many gram, kitne gram, kitna gram, evlo gram, evvalavu gram, ethana gram, much gram, ग्राम, கிராம்
  hectare: hectare, ha, hect, hactare, हेक्टेयर, ஹெக்டேர், எக்டர்
  acre: acre, acer, ekad, ekar, एकड़, ஏக்கர், ekkar
  bigha: bigha, beegha, बीघा, பிகா
  guntha: guntha, gunta, गुंठा, குண்டா
  cent: cent, सेंट, சென்ட்
  kanal: kanal, कनाल

# Which part of an intent's content to speak. The card holds all of it.
attribute:
  rain: rain, rainfall, shower, monsoon, barish, baarish, barsat, varsha, barsega, बारिश, बरसात, वर्षा, बरसेगा, बूंदाबांदी, मानसून, மழை, பருவமழை, mazhai, mazha, malai, mavath, mawath, मावठ
  wind: wind, windy, storm, cyclone, humidity, hawa, aandhi, toofan, हवा, आँधी, तूफान, காற்று, காத்து, புயல், ஈரப்பதம், kaathu, kaatru, puyal
  protection: protect, protection, save, prevent, control, management, measure, injury, damage, bachav, bachao, bachaye, bachane, upay, बचाव, बचाएँ, बचाऊँ, बचाने, उपाय, காப்பது, பாதுகாப்பது, பாதுகாக்க, காப்பாற்ற, kaapatha
  last_watering: last water, last irrigate, पिछली बार, पिछली सिंचाई, pichli baar, pichli sinchai, கடைசியாக
  water_amount: how much, how long, how many hours, how many litres, kitna, kitne ghante, kitni der, कितना, कितने घंटे, कितनी देर, எவ்வளவு, எத்தனை லிட்டர், எத்தனை மணி, evlo, evvalavu
  irrigation_end: stop water, stop watering, stop irrigation, stop irrigating, kab band, kab tak, कब बंद, कब तक, நிறுத்த, நிறுத்தணும், நிறுத்துவது, niruthanum
  mistake: mistake, sorry, actually, wrong, galti, galat, गलती, गलत, தப்பு, தவறு, thappu
  frost: frost, pala, paala, पाला, உறைபனி
  all_fields: which field, which plot, my fields, all fields, every field, kis khet, kaun se khet, sab khet, किस खेत, कौन से खेत, सभी खेत, सब खेत, எந்த வயல், எல்லா வயல், endha vayal
  ndvi: ndvi, एनडीवीआई
  age: how old, what stage, which stage, kitne din ki, कितने दिन की, किस अवस्था, कौन सी अवस्था, வயது, எந்த நிலை
  pest: insect, pest, bug, keeda, kida, keet, कीड़ा, कीट, பூச்சி, poochi
  disease: disease, rog, bimari, रोग, बीमारी, நோய், noi
  soil_moisture: sensor, moisture, nami, सेंसर, नमी, சென்சார், ஈரம், eeram
  location: where, which part, which zone, which side, which corner, kahan, hissa, कहाँ, हिस्सा, किधर, எங்கே, எங்கு, பகுதி, pakkam, enga, எந்த பக்கம், entha pakkam, kis taraf
  schedule: schedule, stage, critical, interval, how often, how many times, how many waterings, how many irrigations, number of irrigations, first, second, third, management, pehla, pahla, dusra, kitni baar, पहला, दूसरा, तीसरा, कितनी बार, முதல், எத்தனை முறை, மேலாண்மை
  season_total: total, whole season, schedule, kul, कुल, पूरी फसल, மொத்தம், மொத்த, motham
  basal: basal, sowing, planting, transplanting, buvai, buwai, ropai, बुवाई, बुआई, रोपाई, அடியுரம், அடி உரம், adi uram, adiyuram
  top_dressing: top dressing, top dress, topdressing, second dose, dusri khad, टॉप ड्रेसिंग, दूसरी खाद, மேலுரம், மேல் உரம், mel uram
  substitute: instead, in place of, substitute, alternative, not available, jagah, badle, nahi mil, जगह, बदले, नहीं मिल, பதிலாக, கிடைக்கவில்லை, badhila
  micronutrient: zinc, boron, borax, iron, ferrous, manganese, jink, जिंक, बोरॉन, துத்தநாகம், ஜிங்க், போரான்
  place: district, dist, block, tehsil, taluka, taluk, city, jila, zila, जिला, तहसील, शहर, மாவட்டம், mavattam
  urea: urea, yuriya, uria, यूरिया, யூரியா
  dap: dap, डीएपी, டிஏபி
  potash: potash, mop, पोटाश, பொட்டாஷ்
  grasses: grass, grassy, narrow leaf, narrow leaved, phalaris, wild oat, gulli danda, mandusi, sakri patti, jangli jai, गुल्ली डंडा, मंडूसी, संकरी पत्ती, जंगली जई, புல், pul, gehu ka mama, gehusa, sawa
  broadleaf: broad leaf, broad leaved, bathua, chenopodium, chaudi patti, chodi patti, बथुआ, चौड़ी पत्ती, அகன்ற இலை
  seed_rate: seed rate, rate, how much, how many, quantity, requirement, kitna, dar, matra, कितना, दर, मात्रा, எவ்வளவு, எத்தனை, அளவு, விதையளவு, evlo, evvalavu, alavu, prati ekad, prati acre, per acre, प्रति एकड़
  seed_treatment: treatment, treat, upchar, upchaar, shodhan, bijopchar, उपचार, बीजोपचार, शोधन, நேர்த்தி, nerthi
  spacing: spacing, distance, far apart, method, duri, doori, vidhi, दूरी, विधि, இடைவெளி, idaiveli
  any_crop: which crop, what crop, what can i sow, what to sow, what should i sow, what to grow, what to plant, crops, kaun si fasal, konsi fasal, kya boye, कौन सी फसल, कौनसी फसल, क्या बोएँ, क्या बोऊँ, என்ன பயிர், எந்த பயிர், enna payir, kon si fasal
  storage: store, storage, storing, post harvest, spoil, bhandaran, भंडारण, சேமிப்பு, சேமிப்பது, சேமிக்க, semikkanum
  growth: growth, grow better, increase, improve, boost, more, tonic, promoter, yield, size, badhwar, badwar, badhane, badhaye, vridhi, vikas, futav, paidawar, बढ़वार, बढ़ाएँ, बढ़ाने, फुटाव, कल्ले कम, kalle kam, पैदावार, வளர்ச்சி, அதிகரிக்க, மகசூல், தூர், valarchi, magasool, zyme, humic, sagarika, seaweed
  status: how is, how are, how does, is my, is the, condition, status, health, healthy, report, kaisi, kaisa, haal, theek, कैसा, हाल, हालत, ठीक, सेहत, எப்படி இருக்கு, எப்படி இருக்கிறது, எப்படி உள்ளது, இருக்கிறதா, இருக்கா, நிலவரம், eppadi irukku, irukka
  image: next image, new image, new picture, next picture, next satellite, cloud, nayi photo, badal, नई तस्वीर, अगली तस्वीर, बादल, மேகம், அடுத்த படம், அடுத்த சாட்டிலைட், megam
  support_price: msp, support price, procurement, frp, samarthan, sarkari, एमएसपी, समर्थन, सरकारी, ஆதரவு, ஆதார, கொள்முதல், kolmudhal
  eligibility: eligible, eligibility, qualify, qualifies, who can, patra, patrata, पात्र, पात्रता, किसे, தகுதி, யாருக்கு, thagudhi
  application: apply, application, register, registration, document, how do i get, how can i get, how to get, avedan, aavedan, panjikaran, kaise, आवेदन, पंजीकरण, कैसे, விண்ணப்பிப்பது, விண்ணப்பம், பதிவு, எப்படி, eppadi
  contact: helpline, contact, toll free, phone, complaint, shikayat, हेल्पलाइन, शिकायत, संपर्क, தொடர்பு, புகார்

condition:
  condition: irrigated crop, irrigated area, irrigated land, irrigated condition, for irrigated, in irrigated, unirrigated, rainfed, rain fed, dryland, direct seeded, direct sown, late sown, timely sown, early sown, saline, alkaline, usar, hill, hilly, resistant, tolerant, short duration, asinchit, barani, kam pani, असिंचित, बारानी, ऊसर, कम पानी, कम दिन, रोधी, மானாவாரி, இறவை, குறுகிய கால, manavari, kam din, sugandhit, सुगंधित

# Further ways to ask a question of the knowledge base. Their words can come in any order.
scheme_question:
  pm_kisan.next_instalment: when instalment, when installment, when money, kist kab, किस्त कब, தவணை எப்போது
  crop_insurance.report_loss: damage, destroyed, ruined, flood, hail, kharab, nuksan, barbad, खराब, नुकसान, बर्बाद, சேதம், நஷ்டம், அழிந்து

# The form in which a crop is sold, as in prices/commodities.py.
form:
  green: green, raw, hara, hari, हरा, कच्चा, பச்சை, pachai, வாழைக்காய்
  dry: dry, red, lal, sukhi, लाल, सूखा, வற்றல், காய்ந்த, vathal
  basmati: basmati, बासमती, பாஸ்மதி
  kabuli: kabuli, काबुली
  copra: copra, खोपरा, கொப்பரை, kopparai
  lemon: lemon, lime, nimbu, नींबू, எலுமிச்சை
  orange: orange, santra, संतरा, ஆரஞ்சு
  sweet_lime: sweet lime, mosambi, मौसंबी, சாத்துக்குடி
  kinnow: kinnow, किन्नू

# In a question about schemes, these point to the scheme that pays for them.
subsidized_item:
  micro_irrigation: drip, sprinkler, rain gun, irrigation, fawara, favvara, ड्रिप, स्प्रिंकलर, फव्वारा, टपक, சொட்டு நீர், தெளிப்பு நீர், sottu neer
  water_source_subsidy: borewell, tubewell, well, kuan, boring, pond, pump, pipe, pipeline, pump set, diggi, talab, nalkoop, बोरिंग, नलकूप, ट्यूबवेल, तालाब, कुआँ, पाइप, கிணறு, ஆழ்துளை, குட்டை
  machinery_subsidy: machine, equipment, implement, sprayer, harvester, reaper, plough, weeder, baler, seeder, leveller, chaff cutter, drone, seed drill, cultivator, yantra, यंत्र, मशीन, இயந்திரம், கருவி
  soil_health_card: soil
  seed_subsidy: seed, beej, बीज, விதை, vithai, vidhai
  horticulture_subsidy: horticulture, orchard, greenhouse, vegetable, bagwani, बागवानी, தோட்டக்கலை
  crop_insurance: insure, premium, इंश्योरेंस, இன்சூரன்ஸ்
  pm_kisan: instalment, installment, kist, किस्त, किश्त, தவணை

field_word:
  field: field, plot, farm, khet, खेत, प्लॉट, வயல், தோட்டம், காடு, நிலம், vayal, thottam
