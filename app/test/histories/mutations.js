module.exports={MUTATIONS:{}}
