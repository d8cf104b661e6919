# Words that select a fact of the knowledge base.
attribute:
  basmati: basmati, bansmati, scented, sugandhit, सुगंधित, 1121, 1509, 1718, 1847, बासमती, பாஸ்மதி
  kabuli: kabuli, dollar chana, काबुली, காபூலி
  fodder: fodder, forage, chara, chari, चारा, चरी, தீவன*, பசுந்தீவன*
  flood_prone: flood, flooded, submergence, low land, lowland, बाढ़, डूब, வெள்ளம்
  kharif: kharif, rainy season, barsati, खरीफ, बरसाती, காரிஃப்
  rabi: rabi, रबी, ரபி
  boro: boro, बोरो
  summer: zaid, zayad, jayad, garma, spring, ज़ायद, गरमा, ग्रीष्मकालीन
  kuruvai: kuruvai, sornavari, swarnavari, குறுவை, சொர்ணவாரி
  navarai: navarai, நவரை
  samba: samba, சம்பா
  thaladi: thaladi, late samba, pishanam, தாளடி, பிசானம்
  short_duration: early maturing, jaldi pakne, shighra pakne, जल्दी पकने, शीघ्र पकने
  oil: oil, तेल, எண்ணெய்
  excess_growth: excess growth, excessive growth, extra growth, over growth, growth retardant, stop growth, reduce growth, too tall, badhwar rokne, ज्यादा बढ़वार, बढ़वार रोकने, அதிக வளர்ச்சி

  growth: more flowers, flower increase, increase flower, groth, grouth, vitamin, badbaar, excess growth, excessive growth, extra growth, over growth, growth retardant, stop growth, reduce growth, too tall, badhwar rokne, ज्यादा बढ़वार, बढ़वार रोकने, அதிக வளர்ச்சி
  flowering: flower increase, increase flower, fruiting, fruit setting, baur nahi, बौर नहीं
  variety: varities, varity, varietes, varites, varieites, vareity, vareities, verities, prajatiya
  spray: foliar, folier, இலைவழி
  intercrop: sah fasal, sahfasal, सह फसल
  zinc: துத்தநாக, துத்தநாக சல்பேட், ஜிங்க் சல்பேட், ஜின்க் சல்பேட்
  scheme: aif, infrastructure fund, pmfme, ekyc, e kyc, credit card, anudaan, chhoot, subcidy

scheme:
  pm_kisan: pmksny, pm ksny, sanman nidhi, saman nidhi
  procurement: rajfed, uparjan
  micro_irrigation: ggrc
  horticulture_subsidy: horticultural scheme

crop:
  mustard: mustered, musterd
  cumin: jiru
  ridge_gourd: ridge guard
  bottle_gourd: bottle guard
  bitter_gourd: bitter guard
  # Growers name a stage of the apple by this size.
  apple: walnut size
